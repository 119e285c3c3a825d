import { normalise } from '@grocery/core/matching/text';
import type { Field } from './fields';

/** A header without case, accents, spaces, a currency or a note on tax: "Größe (EUR)" is `grosse`. */
export function headerKey(header: string): string {
  return normalise(
    header
      .slice(0, 200)
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replaceAll('_', ' '),
  )
    .replace(/^g:|\b(?:in )?(?:euro?|gbp|usd|cad|aud|nzd|chf|cents?|pence)\b/g, '')
    .replace(/\b(?:incl?|inkl)\.? (?:vat|tax|mwst|ust)\b/, '')
    .replace(/([aou])e(?=ss|lt|ll|hr|ndl|ft|rt|rer|gb)/g, '$1')
    .replace('%', 'percent')
    .replace('#', 'no')
    .replace(/[^a-z\d]/g, '');
}

const of = '(?:products?|produkt|item|article|artikel|art|prod|sku)';
const ofPack = `(?:${of}|variant|variants0)`;
const price = '(?:price(?:s|data|info)?|pricing|preis)';
const figure = '(?:amount|value|numeric|num|text|raw|str|string|formatted|brutto|gross)?';
/** "Sale price", and `price.sale` as nested records have it. */
const priced = (words: string) =>
  `${ofPack}?(?:${price}?(?:${words})s?${price}|${price}(?:${words}))${figure}`;
const sizeUnit = '(?:(?:in)?(?:kg|g|grams|ml|l|oz|lbs?))?';
const period = '(?:valid|validity|offer|promo|promotion|sale|deal|flyer|gultig|aktions?|angebots?)';

/** Whole headers for each field, the most telling first: English, German, then Croatian. */
const headers: Record<Field, string[]> = {
  store: [
    '(?:store|retailer|merchant|supermarket|chain|shop|banner)(?:name)?',
    'advertisers0name|handler|supermarkt|markt|geschaft|laden|kette',
  ],
  id: [
    `${of}id`,
    `\\w*sku|${of}(?:code|number|no|nr|num|nummer)|stockcode|sifra(?:proizvoda|artikla)?`,
    'id|offerid',
  ],
  name: [
    `${of}(?:name|title|titel|bezeichnung)`,
    'names?|bezeichnung|naziv(?:proizvoda|artikla)?',
    'title|titel|(?:display|full)name',
    `${of}(?:description|desc|text|beschreibung)`,
    'product|produkt|item|article|artikel|ware',
    '(?:offer|deal)(?:name|title)',
    'description|beschreibung',
  ],
  brand: [`${of}?(?:brands?|marken?)(?:name)?|marka(?:proizvoda)?`, 'manufacturer|hersteller'],
  size: [
    `(?:${of}|pack|package|packaging|selling|unit)?size|unitpricingmeasure`,
    '(?:packungs|gebinde|verpackungs)?grosse|grammage|grammatur|(?:netto|packungs)?inhalt|(?:netto)?fullmenge',
    `(?:net(?:weight|contents?|quantity)|netokolicina)${sizeUnit}`,
    `(?:${of}|pack|package)?(?:weight|volume|quantity|size|gewicht|inhalt)${sizeUnit}|menge|gebinde|pack|package|packung`,
    'amount|kolicina',
  ],
  price: [
    // What the flyer prints says whether its figure is for one, for two or for a pound.
    'price(?:amountrelevant)?display',
    `${of}?${price}`,
    priced(
      'current|now|package|pack|final|selling|actual|new|shelf|verkauf|aktueller|neuer|neu|end|einzel|brutto|vk',
    ),
    `${ofPack}?${price}${price}?${figure}|(?:formatted|display|raw)price`,
    'retailprice|now|vk|vkbrutto|priceregularvalue|mpc|maloprod(?:ajna)?cijena|cijena|priceinfocurrentpriceprice',
  ],
  sale_price: [
    priced(
      'sale|offer|promo|promotion|promotional|special|deal|discount|discounted|reduced|aktion|angebot|sonder',
    ),
    '(?:mpc|maloprodajnacijena)(?:\\w*pos\\w*(?:obli|prod)\\w*|akcija|pop)|akcijskacijena|posebnaprodaja',
  ],
  regular_price: [
    priced(
      'regular|reg|original|was|old|normal|previous|full|standard|before|compareat|crossed|strike|strikethrough|regularer|alter|alt|statt|streich',
    ),
    `${priced('list|listen|retail')}|was|statt|rrp|msrp|mrp|uvp`,
  ],
  unit_price: [
    'cupstring|pricingcomparable',
    priced('unit|perunit|comparison|cup|grund'),
    `${price}(?:per|pro|je)?(?:kg|kilo|lb|l|litre|liter|100g|100ml|einheit)|(?:kilo|liter)preis`,
    'cijena(?:zajedinicumjere|jedmj|pojm|pomjeri|pojedinici(?:mjere)?)',
  ],
  card_price: [
    priced(
      'card|loyalty|loyaltycard|member|club|clubcard|nectar|prime|app|karten|kundenkarten|mitkarte|mitglieder',
    ),
  ],
  promotion: [
    '(?:promotion|promo|offer|deal|aktion|angebot)s?(?:text|description|label|details)?',
    'specialoffer|multibuy|salestory|pricingofferdescription|priceregularpromotiontext',
  ],
  category: [
    `${of}?(?:category|categories|kategorie)(?:0?name)?|kategorij[ae](?:proizvoda)?`,
    'producttype|(?:sub|main)category(?:name)?|categoryl?[12]|warengruppe|(?:produkt|artikel)gruppe',
    'department|aisle|abteilung|googleproductcategory|robnastruktura',
  ],
  themes: ['themes?|thema|themen'],
  keywords: ['keywords?|tags|(?:stich|schlag)wort(?:e|er)?|suchbegriffe'],
  barcode: [
    `${of}?(?:barcodes?|(?:ean|gtin|upc)(?:8|12|13|14|code|nummer|nr)?|eangtin|gtinean|strichcode|barkod(?:artikla)?)`,
  ],
  image: [
    `(?:${of}|main)?(?:images?0?|img|picture|photo|bild|foto)(?:url|link|src)?`,
    'thumbnail(?:url)?',
  ],
  valid_from: [
    `(?:price)?${period}(?:from|start|starts|von|vom|ab|beginn)(?:date)?|pricestartdate`,
    'start(?:date|datum|s|sat)?|date(?:from|start)|from(?:date)?|von|beginn|validitydates0from',
  ],
  valid_to: [
    `(?:price)?${period}(?:to|until|till|through|thru|end|ends|bis|ende)(?:date)?|priceenddate`,
    'end(?:date|datum|s|sat|e)?|date(?:to|end)|(?:to|until)(?:date)?|expires|bis|validitydates0to',
  ],
  dates: [`${period}(?:dates|period|zeitraum)|dates|validity|gultigkeit|zeitraum`],
  sale_price_from: [
    '(?:date)?(?:sale|special)price(?:from|starts?)(?:date)?|specialfromdate|dateonsalefrom',
  ],
  sale_price_to: ['(?:date)?(?:sale|special)price(?:to|ends?)(?:date)?|specialtodate|dateonsaleto'],
  sale_dates: ['salepriceeffectivedate|saledates'],
  currency: [`${price}?currency(?:code)?|wahrung|valuta`],
  unit: [
    '(?:size|weight|pack|package|quantity)unit|(?:mengen|inhalts|mass)einheit|volumelabelshort',
    'units?|uom|unitofmeasure|einheit|jed(?:inica)?mjere',
  ],
  price_per: ['priced?per|postpricetext|pricesuffix'],
  multibuy_count: ['prepricetext|priceprefix', 'multibuy(?:count|qty|quantity)'],
  multibuy_price: ['multibuy(?:price|total)'],
  description: ['description|beschreibung|subtitle|untertitel'],
  availability: ['availability|verfugbarkeit|dostupannedostupan'],
};

const patterns = new Map(
  Object.entries(headers).map(([field, sources]) => [
    field,
    sources.map((source) => new RegExp(`^(?:${source})$`)),
  ]),
);

/** How well a header names a field: 0 is best, and -1 is not at all. */
export function headerRank(field: Field, key: string): number {
  return patterns.get(field)?.findIndex((pattern) => pattern.test(key)) ?? -1;
}
