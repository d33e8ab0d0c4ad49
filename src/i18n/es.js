import { backup } from "./es/backup";
import { celebration } from "./es/celebration";
import { common } from "./es/common";
import { detail } from "./es/detail";
import { here } from "./es/here";
import { map } from "./es/map";
import { photoScan } from "./es/photoScan";
import { search } from "./es/search";
import { settings } from "./es/settings";
import { share } from "./es/share";
import { stats } from "./es/stats";
import { widget } from "./es/widget";

export const es = { backup, celebration, common, detail, here, map, photoScan, search, settings, share, stats, widget };
