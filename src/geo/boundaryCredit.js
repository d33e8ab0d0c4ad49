/** The attribution that IGN's licence requires wherever the boundaries are shown. It is never translated. */
export const BOUNDARY_CREDIT = "Obra derivada de BDLJE 2026-08-10 CC-BY 4.0 ign.es";
