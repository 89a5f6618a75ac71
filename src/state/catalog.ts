import type { Catalog } from "@/core/catalog/types";

import { createRequiredContext } from "./createRequiredContext";

export const [CatalogContext, useCatalog] = createRequiredContext<Catalog>("catalog");
