import type { Aisle } from '../entry';

export const wine: Aisle = {
  defaults: { category: 'drinks', usual: '750 ml', icon: 'wine-glass' },
  kinds: {
    wine: {
      en: 'wine, table wine',
      de: 'Wein, Qualitätswein, Landwein, Tafelwein',
      brands:
        "Barefoot, Yellow Tail, Hardys, Echo Falls, Blossom Hill, Jacob's Creek, Casillero del Diablo, 19 Crimes, McGuigan, Wolf Blass, Lindeman's, Penfolds, Sutter Home, Woodbridge, Josh Cellars, Kendall-Jackson, Franzia, Gallo Family, Blanchet, Apothic, Bota Box, Black Box, Meiomi, Kim Crawford, Oyster Bay, Villa Maria, Brancott, Brown Brothers, De Bortoli, Jackson-Triggs, Robert Mondavi, Beringer, Jam Shed, Trivento, Wegenstein, Lenz Moser",
      umbrella: true,
    },
    'red-wine': {
      en: "red wine, red blend, >claret, >côtes du rhône, >beaujolais, >châteauneuf-du-pape, >grenache, >garnacha, >pinotage, >carmenere, >montepulciano, >valpolicella, >barolo, >amarone, >barbera, >nero d'avola, >lambrusco, ~>bordeaux",
      de: 'Rotwein, >Dornfelder, >Trollinger, >Lemberger, >Blaufränkisch, ~>Portugieser, >St. Laurent, >Sankt Laurent, >Schwarzriesling',
      parent: 'wine',
    },
    merlot: { en: 'merlot', de: 'Merlot', parent: 'red-wine' },
    'cabernet-sauvignon': {
      en: 'cabernet sauvignon, cabernet, cab sav',
      de: 'Cabernet Sauvignon',
      parent: 'red-wine',
    },
    shiraz: { en: 'shiraz, syrah', de: 'Shiraz, Syrah', parent: 'red-wine' },
    'pinot-noir': { en: 'pinot noir', de: 'Spätburgunder, Blauburgunder', parent: 'red-wine' },
    malbec: { en: 'malbec', de: 'Malbec', parent: 'red-wine' },
    rioja: {
      en: 'rioja, tempranillo',
      de: 'Rioja, Tempranillo',
      brands: 'Campo Viejo',
      parent: 'red-wine',
    },
    chianti: { en: 'chianti, sangiovese', de: 'Chianti', parent: 'red-wine' },
    primitivo: {
      en: 'primitivo, zinfandel',
      de: 'Primitivo',
      brands: 'Doppio Passo',
      parent: 'red-wine',
    },
    zweigelt: { en: 'zweigelt', de: 'Zweigelt', parent: 'red-wine' },
    'white-wine': {
      en: 'white wine, >chenin blanc, >viognier, >semillon, >albariño, >verdejo, >soave, >gavi, >picpoul, >vinho verde, >lugana, >lambrusco bianco',
      de: 'Weißwein, >Silvaner, >Müller-Thurgau, >Rivaner, >Gewürztraminer, >Scheurebe, >Gemischter Satz, >Morillon, >Rotgipfler, >Gutedel',
      parent: 'wine',
    },
    chardonnay: { en: 'chardonnay, chablis', de: 'Chardonnay', parent: 'white-wine' },
    'sauvignon-blanc': {
      en: 'sauvignon blanc, sancerre, sauv blanc',
      de: 'Sauvignon Blanc',
      parent: 'white-wine',
    },
    'pinot-grigio': {
      en: 'pinot grigio, pinot gris',
      de: 'Grauburgunder, Grauer Burgunder',
      parent: 'white-wine',
    },
    'pinot-blanc': {
      en: 'pinot blanc, pinot bianco',
      de: 'Weißburgunder, Weißer Burgunder',
      parent: 'white-wine',
    },
    riesling: { en: 'riesling', de: 'Riesling, Welschriesling', parent: 'white-wine' },
    'gruner-veltliner': {
      en: 'grüner veltliner',
      de: 'Grüner Veltliner, Veltliner',
      parent: 'white-wine',
    },
    moscato: { en: 'moscato', de: 'Muskateller', parent: 'white-wine' },
    'rose-wine': {
      en: 'rosé wine, blush wine, white zinfandel, rosado, rosato, zinfandel rosé, pinot grigio rosé, pinot grigio blush, provence rosé, rioja rosé, merlot rosé, grenache rosé, pinot noir rosé, shiraz rosé, dry rosé, pink moscato, ~rosé, >lambrusco rosato, =white grenache',
      de: 'Roséwein, Weißherbst, Schilcher, Rosé trocken, Rosé halbtrocken, Rosé lieblich, Dornfelder Rosé, Zweigelt Rosé, Spätburgunder Rosé, ~Rosé',
      brands: 'Whispering Angel, Mateus',
      parent: 'wine',
    },
    'sparkling-wine': {
      en: 'sparkling wine, >cava, crémant, spumante, sparkling rosé, brut rosé, cava rosé, ~brut, sparkling white wine',
      de: 'Sekt, Schaumwein, Sekt Rosé, Riesling Sekt',
      brands:
        'Rotkäppchen, Freixenet, Henkell, Mumm, Söhnlein, Schlumberger, Hochriegl, Fürst von Metternich, Korbel, Kupferberg, Kattus @AT, Yellowglen, Chandon, Geldermann',
      parent: 'wine',
      themes: ['party'],
      icon: 'bottle-with-popping-cork',
      umbrella: true,
    },
    'semi-sparkling-wine': {
      en: 'semi sparkling wine',
      de: 'Perlwein, Frizzante, Secco',
      parent: 'sparkling-wine',
      secondary: true,
    },
    prosecco: {
      en: 'prosecco, prosecco rosé',
      de: 'Prosecco, Prosecco Rosé',
      brands: 'La Marca, Mionetto',
      parent: 'sparkling-wine',
    },
    champagne: {
      en: 'champagne, champagne rosé',
      de: 'Champagner',
      brands: 'Moët, Veuve Clicquot, Lanson, Bollinger, Taittinger',
      parent: 'sparkling-wine',
    },
    'fortified-wine': {
      en: 'fortified wine, dessert wine, madeira wine, ~marsala',
      de: 'Likörwein, Dessertwein, Eiswein, =Süßwein',
    },
    port: {
      en: 'port wine, ~port, ~tawny',
      de: 'Portwein',
      brands: "Cockburn's, Sandeman",
      parent: 'fortified-wine',
    },
    sherry: {
      en: 'sherry, amontillado',
      de: 'Sherry',
      brands: 'Harveys Bristol Cream',
      parent: 'fortified-wine',
    },
    vermouth: {
      en: 'vermouth',
      de: 'Wermut',
      brands: 'Martini, Cinzano, Noilly Prat, Lillet',
      parent: 'fortified-wine',
    },
    'mulled-wine': {
      en: 'mulled wine',
      de: 'Glühwein, Punsch, Jagertee, Feuerzangenbowle, Glühmost',
      usual: '1 l',
    },
    sangria: {
      en: "sangria, wine spritzer, wine cocktail, buck's fizz, ~mimosa",
      de: 'Sangria, Weinschorle, weinhaltiges Getränk, Bowle, Maibowle, Spritzer @AT',
      usual: '1 l',
      role: 'kit',
    },
    'fruit-wine': {
      en: 'fruit wine, ginger wine, plum wine, mead',
      de: 'Fruchtwein, Pflaumenwein, Honigwein',
    },
    sake: { en: 'sake, soju', de: 'Sake', icon: 'sake' },
    'alcohol-free-wine': {
      en: 'alcohol free wine, non alcoholic wine, alcohol removed wine',
      de: 'alkoholfreier Wein, alkoholfreier Sekt, Kinderpunsch',
      brands: 'Nozeco',
    },
  },
};
