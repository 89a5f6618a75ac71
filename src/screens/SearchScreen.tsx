import type { ReactElement } from "react";

import { getLinkText } from "@/core/links/linkParams";
import { SearchPage } from "@/features/search/SearchPage";
import type { ScreenProps } from "@/navigation/routes";

export function SearchScreen({ route }: ScreenProps<"Search">): ReactElement {
  const linkQuery = getLinkText(route.params ?? {}, "q") ?? "";
  return <SearchPage key={linkQuery} initialQuery={linkQuery} />;
}
