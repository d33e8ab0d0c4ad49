import { loadDevDataset } from "../../dev/loadDevDataset";

export const testDataset = loadDevDataset();

/** A describe block that is reported as skipped on the sample dataset. */
export const describeWithFullDataset = testDataset.isSample ? describe.skip : describe;
