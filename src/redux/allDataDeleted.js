import { createAction } from "@reduxjs/toolkit";

/** Dispatched by "Delete all data". Every slice that holds user data resets on it. */
export const allDataDeleted = createAction("app/allDataDeleted");
