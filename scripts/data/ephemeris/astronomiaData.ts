import { pathToFileURL } from "node:url";

import type { BuildContext } from "../buildContext";

/** Rows of coefficients, keyed by the power of time that multiplies them. */
export type CoefficientTable = Record<string, number[][]>;

/** Longitude, latitude and radius. */
export interface SphericalTables {
  L: CoefficientTable;
  B: CoefficientTable;
  R: CoefficientTable;
}

export async function loadAstronomiaData<Data>(context: BuildContext, moduleName: string): Promise<Data> {
  const dataModule = await import(pathToFileURL(context.getSourcePath("astronomia", `data/${moduleName}.js`)).href);
  return dataModule.default;
}
