import { backup } from "./en/backup";
import { celebration } from "./en/celebration";
import { common } from "./en/common";
import { detail } from "./en/detail";
import { here } from "./en/here";
import { map } from "./en/map";
import { photoScan } from "./en/photoScan";
import { search } from "./en/search";
import { settings } from "./en/settings";
import { share } from "./en/share";
import { stats } from "./en/stats";
import { widget } from "./en/widget";

export const en = { backup, celebration, common, detail, here, map, photoScan, search, settings, share, stats, widget };
