import type { Aisle } from '../entry';

export const spirits: Aisle = {
  defaults: { category: 'drinks', usual: '700 ml', icon: 'tumbler-glass' },
  kinds: {
    spirit: {
      en: 'spirits, liquor, spirit drink',
      de: 'Spirituosen',
      umbrella: true,
      role: 'ingredient',
      plain: true,
    },
    vodka: {
      en: 'vodka',
      de: 'Wodka, Vodka',
      brands:
        "Smirnoff, Absolut, Grey Goose, Tito's, Gorbatschow, Russian Standard, Cîroc, Ketel One, Svedka, Eristoff, Stolichnaya, Belvedere, Finlandia, Skyy, Moskovskaya, Puschkin, Grasovka, Zubrowka",
      parent: 'spirit',
    },
    gin: {
      en: 'gin, dry gin',
      de: 'Gin',
      brands: "Gordon's, Bombay Sapphire, Tanqueray, Hendrick's, Beefeater, Whitley Neill",
      parent: 'spirit',
    },
    rum: {
      en: 'rum, >navy rum',
      de: 'Rum, Inländerrum, Teerum',
      brands:
        "Bacardi, Captain Morgan, Havana Club, Kraken, Mount Gay, Sailor Jerry, Appleton Estate, Dead Man's Fingers, Diplomático, Botucal, Old Pascas, Lamb's Navy",
      parent: 'spirit',
    },
    cachaca: { en: 'cachaça', de: 'Cachaça', brands: 'Pitú', parent: 'spirit' },
    whisky: {
      en: 'whisky, whiskey',
      de: 'Whisky, Whiskey',
      brands:
        'Jameson, Tullamore Dew, Bushmills, Crown Royal, Canadian Club, Evan Williams, Woodford Reserve, Buffalo Trace',
      parent: 'spirit',
    },
    scotch: {
      en: 'scotch whisky, single malt, ~scotch',
      de: 'Scotch Whisky, Single Malt',
      brands:
        "Johnnie Walker, Famous Grouse, Glenfiddich, Glenlivet, Glenmorangie, Ballantine's, Chivas Regal, Laphroaig, Talisker, Monkey Shoulder, Macallan, Dewar's, Whyte & Mackay, Highland Park, Aberlour, Lagavulin, Dalwhinnie",
      parent: 'whisky',
    },
    bourbon: {
      en: 'bourbon whiskey, tennessee whiskey, ~bourbon',
      de: 'Bourbon Whiskey',
      brands: "Jack Daniel's, Jim Beam, Maker's Mark, Wild Turkey, Bulleit",
      parent: 'whisky',
    },
    brandy: {
      en: 'brandy, >cognac, >armagnac, >calvados',
      de: 'Weinbrand, >Cognac',
      brands:
        'Hennessy, Courvoisier, Rémy Martin, Martell, Asbach, Metaxa, Chantré, Mariacron, Wilthener Goldkrone, Three Barrels, Scharlachberg',
      parent: 'spirit',
    },
    tequila: {
      en: 'tequila, mezcal',
      de: 'Tequila',
      brands: 'Jose Cuervo, Patrón, Don Julio, Casamigos',
      parent: 'spirit',
    },
    schnapps: {
      en: 'schnapps, >grappa, >aquavit, >fruit brandy',
      de: 'Schnaps, >Obstler, >Obstbrand, >Doppelkorn, >Weizenkorn, >Kornbrand, >Kirschwasser, >Himbeergeist, >Marillenbrand, >Williamsbrand, >Sliwowitz, >Grappa, =>Obstwasser, >Apfelkorn, >Zirbenschnaps, >Edelbrand, >Aquavit, >Doppelkümmel, >Birnenbrand, >Zwetschkenbrand, >Apfelbrand, >Zwetschgenwasser',
      parent: 'spirit',
      plain: false,
    },
    'aniseed-spirit': {
      en: '>ouzo, >sambuca, >pastis, >raki, >absinthe',
      de: '>Ouzo, Anisschnaps, Absinth',
      brands: 'Pernod',
      parent: 'spirit',
    },
    liqueur: {
      en: 'liqueur',
      de: 'Likör, Liqueur',
      brands:
        'Malibu, Southern Comfort, Chambord, Licor 43, Berentzen, Kleiner Feigling, Passoã, Fireball',
      parent: 'spirit',
      role: 'product',
      plain: false,
    },
    'cream-liqueur': {
      en: 'cream liqueur, irish cream',
      de: 'Sahnelikör, Cremelikör',
      brands: 'Baileys, Amarula',
      parent: 'liqueur',
    },
    'coffee-liqueur': {
      en: 'coffee liqueur',
      de: 'Kaffeelikör',
      brands: 'Kahlúa, Tia Maria',
      parent: 'liqueur',
    },
    'orange-liqueur': {
      en: 'orange liqueur, triple sec, curaçao',
      de: 'Orangenlikör',
      brands: 'Cointreau, Grand Marnier',
      parent: 'liqueur',
    },
    'herbal-liqueur': {
      en: 'herbal liqueur, amaro, aromatic bitters',
      de: 'Kräuterlikör, Magenbitter, Kräuterbitter',
      brands: 'Jägermeister, Ramazzotti, Underberg, Averna, Fernet-Branca, Kuemmerling, Angostura',
      parent: 'liqueur',
    },
    'egg-liqueur': {
      en: 'advocaat, egg liqueur',
      de: 'Eierlikör',
      brands: 'Verpoorten',
      parent: 'liqueur',
    },
    amaretto: {
      en: 'amaretto',
      de: 'Amaretto, Mandellikör',
      brands: 'Disaronno',
      parent: 'liqueur',
    },
    limoncello: { en: 'limoncello', de: 'Limoncello, Zitronenlikör', parent: 'liqueur' },
    aperitif: {
      en: 'aperitif, aperitivo',
      de: 'Aperitif',
      brands: "Aperol, Campari, Pimm's",
      parent: 'liqueur',
      icon: 'cocktail-glass',
    },
    'premixed-cocktail': {
      en: 'premixed cocktail, canned cocktail, gin and tonic, gin & tonic, rum and cola, vodka soda, espresso martini, ~cocktail, ~margarita, ~mojito, ~pina colada, ~spritz, =vodka and diet cola, =rum and diet cola',
      de: 'Longdrink, Gin Tonic, Fertigcocktail, ~Cocktail, ~Mojito, ~Caipirinha, ~Pina Colada, ~Spritz, ~Hugo, Hugo Frizzante, Gin & Tonic, Gin und Tonic',
      brands: 'BuzzBallz, Cutwater, Funkin, UDL',
      usual: '250 ml',
      icon: 'cocktail-glass',
    },
    'alcohol-free-spirit': {
      en: 'alcohol free spirit, non alcoholic spirit, >alcohol free gin',
      de: 'alkoholfreie Spirituose, >alkoholfreier Gin',
      brands: 'Seedlip',
    },
  },
};
