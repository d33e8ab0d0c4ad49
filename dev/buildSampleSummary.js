import { createSampleImageUri } from "./samplePhotos/createSampleImageUri";

// These sentences are written for the preview. They are not Wikipedia's text.
const EXTRACTS_BY_TITLE = {
  Patones:
    "Patones ocupa un rincón de la sierra norte madrileña, cerca de donde el Lozoya entrega sus aguas al Jarama. Tiene dos núcleos: el de abajo, donde vive casi todo el vecindario, y el de arriba, escondido en un barranco y levantado con lajas de pizarra negra. Sus cuestas llevan a las eras, a los antiguos corrales y a un lavadero junto al arroyo.",
  Toledo:
    "Toledo se aprieta sobre un peñón que el Tajo rodea por tres lados. Tras sus murallas conviven una catedral gótica, sinagogas y mezquitas, unidas por callejones en los que es fácil perderse.",
  Torrelaguna:
    "Torrelaguna es una villa de la vega del Jarama, al pie de la sierra. Conserva tramos de muralla, casas con escudo y una gran iglesia gótica que preside la plaza.",
};

/** Returns a summary in the shape of the Wikipedia adapter's result. */
export function buildSampleSummary(wikiTitle) {
  const genericExtract = `${wikiTitle} es un municipio español. Como en tantos otros, la vida se reparte entre la plaza, el ayuntamiento y los caminos que salen hacia el campo, y las fiestas del verano reúnen cada año a quienes se fueron.`;
  return {
    extract: EXTRACTS_BY_TITLE[wikiTitle] ?? genericExtract,
    // The fragment gives the drawn image a Wikimedia file path, from which the app derives the credit link.
    thumbnailUrl: `${createSampleImageUri(wikiTitle)}#/wikipedia/commons/a/a9/Example.jpg`,
    pageUrl: `https://es.wikipedia.org/wiki/${encodeURIComponent(wikiTitle)}`,
  };
}
