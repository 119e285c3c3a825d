const sizes = `klein, mittel, groß, Mini, Baby, Maxi, Riesen, extra, XL, XXL, ganz, halb, lang,
  kurz, dick, dünn, fein, feinst, grob, breit, Familien, Vorrats, Größe, Gr, x, er, gemischt,
  bunt, sortiert, verschieden, versch, Sorten, Mix, Mischung, Duo, Trio, Tricolor, Type, Nr, No,
  Vielfalt, Raritäten`;

const cuts = `Scheibe, geschnitten, Stück, Stückchen, Würfel, gewürfelt, gehackt, gerieben,
  geraspelt, gehobelt, gestiftelt, Hälfte, Viertel, Portion, Streifen, Spalten, Röschen, Spitzen,
  Herzen, Blatt, Blätter, Blättchen, Knolle, Schote, Wurzel, Rispe, Korn, Körner, Rolle, Block,
  geschält, entsteint, entkernt, kernlos, blanchiert, Haut, Knochen, Stein, Rinde, Schwarte,
  Brust, Keule, Schenkel, Flügel, Rücken, Nacken, Schulter, Bauch, Hüfte, Lende, Medaillon,
  Oberschale, Teilstück, Minuten, Mühle, Kaiserteil, Schlögel, Fricandeau, Barren, Köpfe`;

const colours = `rot, grün, gelb, weiß, schwarz, braun, blau, violett, rosa, hell, dunkel, Gold, golden,
  pink, klar, naturtrüb, trüb, green, red, white, black, bianco, rosso`;

const qualities = `neu, klassisch, Klassik, classic, classico, original, traditionell, natur,
  natürlich, naturell, rein, pur, echt, Premium, best, Beste Wahl, Feine Welt, Auslese, Selection,
  Spezial, Deluxe, Gourmet, Delikatess, Edel, Qualität, Marken, gut, günstig, lecker, Genuss,
  Spender, Erzeugnis, Strips, fix und fertig, leicht, light, mild, würzig, herzhaft, kräftig,
  pikant, scharf, aromatisch, nussig, fruchtig, sahnig, cremig, zart, saftig, knackig, knusprig,
  süß, sauer, herb, trocken, weich, fest, hart, flüssig, streichzart, jung, mittelalt, alt,
  gereift, reif, essreif, genussreif, vorgereift, gewaschen, unbehandelt, küchenfertig, gesalzen,
  ungesalzen, geröstet, gesüßt, ungesüßt, gesäuert, mildgesäuert, haltbar, länger, ESL, H,
  fettarm, mager, Fett, i Tr, laktosefrei, glutenfrei, Laktose, Gluten, Alkohol, Zusatz,
  Gentechnik, nativ, kaltgepresst, gepresst, raffiniert, festkochend, vorwiegend, mehligkochend,
  mehlig, speckig, griffig, glatt, Vollkorn, Mehrkorn, Weizen, Hartweizen, Roggen, Dinkel, Hafer,
  Soja, Steinofen, Holzofen, Ofen, wild, Land, Bauern, Hof, Berg, Alpen, Alm, Weide, Wiesen, Wald,
  Blüten, Garten, Feld, Strauch, Freiland, Freilandhaltung, Bodenhaltung, Haltungsform, Region,
  regional, Heimat, Sommer, Winter, Speise, Koch, Back, Brat, Grill, Haus, Hausmacher, Frühstücks,
  Fairtrade, MSC, ASC, AMA, DOP, Protein, Barista, Kochbeutel, Jod, Fluorid, Fruchtfleisch,
  vakuumiert, der, die, das, dem, ein, mein, unser, frei von, Rewe, Edeka, Aldi, Lidl, Penny,
  Netto, Kaufland, Billa, Spar, Hofer, Migros, Coop, ja, to go, clever, Budget, Da komm ich her,
  Zurück zum Ursprung, naturale, naturbelassen, grillfertig, bratfertig, im Ganzen, Obstblüten,
  Kristall, Zuschnitte, Abschnitte, Wahl, Deutsche See, Beilagen, Hofstädter, Tann, FairHof,
  Milfina, MPreis, Unimarkt`;

const origins = `deutsch, Deutschland, österreichisch, Österreich, bayerisch, Allgäuer, Tiroler, steirisch,
  Schweizer, italienisch, Italien, spanisch, Spanien, französisch, griechisch, irisch, holländisch,
  Holland, dänisch, norwegisch, türkisch`;

const varieties = `Gala, Fuji, Topaz, Conference, Williams, Navel, Hass, Roma, Chiquita, Evelina,
  Arlet, Opal, Ditta, Agria, Linda, Belana, Annabelle, SanLucar, Driscolls, Tarocco`;

export const descriptors = [sizes, cuts, colours, qualities, origins, varieties].join(', ');
