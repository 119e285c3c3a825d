import type { Aisle } from '../entry';

export const homeAndClothes: Aisle = {
  defaults: { category: 'other', usual: '1 piece', icon: 'house' },
  kinds: {
    'bed-linen': {
      en: 'bed linen, bedding, duvet cover, duvet set, quilt cover, bed sheets, fitted sheet, sheet set, pillowcases',
      de: 'Bettwäsche, Bettlaken, Spannbettlaken, Spannbetttuch, Leintuch',
      icon: 'bed',
    },
    duvet: {
      en: 'duvet, comforter, quilt, doona',
      de: 'Bettdecke, Steppbett, Steppdecke',
      icon: 'bed',
    },
    pillow: {
      en: 'bed pillow, cushion, ~pillow',
      de: 'Kopfkissen, Kopfpolster, ?Kissen, Dekokissen, Sofakissen',
      icon: 'bed',
    },
    blanket: {
      en: 'throw blanket, fleece blanket, electric blanket, ~blanket',
      de: 'Wolldecke, Kuscheldecke, Wohndecke, Heizdecke, ~Decke',
      icon: 'bed',
    },
    mattress: { en: 'mattress, mattress topper', de: 'Matratze, Matratzenauflage', icon: 'bed' },
    'hot-water-bottle': { en: 'hot water bottle', de: 'Wärmflasche' },
    towel: {
      en: 'bath towel, hand towel, beach towel, bath sheet, washcloth, ~towels',
      de: 'Handtuch, Handtücher, Duschtuch, Badetuch, Waschlappen',
      icon: 'bathtub',
    },
    rug: { en: 'rug, doormat, bath mat', de: 'Teppich, Fußmatte, Badematte' },
    curtain: { en: 'curtains', de: 'Vorhang, Vorhänge, Gardine', icon: 'window' },
    tablecloth: {
      en: 'tablecloth, table cover, placemats',
      de: 'Tischdecke, Tischläufer, Tischset',
    },
    furniture: {
      en: 'furniture, >chair, >sofa, >coffee table, >side table, >dining table, >desk, >bookcase, >shelving, >wardrobe',
      de: 'Möbel, >Stuhl, >Stühle, >Sessel, >Sofa, >Couchtisch, >Beistelltisch, >Schreibtisch, >Regal, >Schrank, >Kommode, >Hocker',
      icon: 'couch-and-lamp',
    },
    lamp: {
      en: 'lamp, >fairy lights, >string lights, >solar lights, >night light, >lantern',
      de: 'Lampe, Leuchte, >Lichterkette, >Laterne',
      icon: 'light-bulb',
    },
    torch: { en: 'torch, flashlight', de: 'Taschenlampe, Stirnlampe', icon: 'flashlight' },
    'smoke-alarm': { en: 'smoke alarm, smoke detector', de: 'Rauchmelder' },
    'home-decor': {
      en: 'home decor, >vase, >photo frame, >picture frame, >baubles, >wreath, >candle holder, >mirror, >clock, ~>ornament',
      de: '>Vase, >Bilderrahmen, >Kerzenhalter, >Spiegel, >Wanduhr, >Wecker, >Christbaumkugeln, >Adventskranz, ~Deko',
      icon: 'framed-picture',
    },
    'christmas-tree': {
      en: 'christmas tree',
      de: 'Weihnachtsbaum, Christbaum, Nordmanntanne',
      icon: 'christmas-tree',
    },
    tinsel: { en: 'tinsel', de: 'Lametta' },
    'storage-box': {
      en: 'storage box, storage basket, storage bin, laundry basket, organiser, organizer',
      de: 'Aufbewahrungsbox, Wäschekorb, Klappbox',
      icon: 'basket',
    },
    'waste-bin': {
      en: 'waste bin, pedal bin, trash can, garbage can, mop bucket, >compost bin',
      de: 'Mülleimer, Abfalleimer, Treteimer, Putzeimer, Mistkübel',
      icon: 'wastebasket',
    },
    'clothes-airer': {
      en: 'clothes airer, airer, drying rack, >clothes line, >ironing board',
      de: 'Wäscheständer, >Wäscheleine, >Wäschespinne, >Bügelbrett',
    },
    'clothes-peg': {
      en: 'clothes pegs, pegs, clothespins',
      de: 'Wäscheklammern, Kluppen',
      usual: '24 piece',
    },
    'coat-hanger': {
      en: 'coat hangers, clothes hangers, ~hangers',
      de: 'Kleiderbügel',
      usual: '10 piece',
    },
    clothing: {
      en: 'clothes, clothing, apparel',
      de: 'Kleidung, Bekleidung',
      umbrella: true,
      icon: 't-shirt',
    },
    shirt: {
      en: 'shirt, t-shirt, blouse, graphic tee',
      de: 'Shirt, T-Shirt, Hemd, Bluse',
      parent: 'clothing',
    },
    jumper: {
      en: 'jumper, sweater, sweatshirt, hoodie, cardigan',
      de: 'Pullover, Pulli, Sweatshirt, Strickjacke',
      parent: 'clothing',
    },
    trouser: {
      en: 'trousers, jeans, leggings, joggers, sweatpants, ~=shorts',
      de: 'Hose, Jeans, Leggings, Jogginghose',
      parent: 'clothing',
      icon: 'jeans',
    },
    dress: { en: 'dress, ~skirt', de: 'Kleid, Kleider', parent: 'clothing', icon: 'dress' },
    jacket: {
      en: 'rain jacket, fleece jacket, puffer jacket, raincoat, winter coat, parka, ~jacket',
      de: 'Jacke, Wintermantel, Parka',
      parent: 'clothing',
      icon: 'coat',
    },
    sock: { en: 'socks', de: 'Socken, Strümpfe', parent: 'clothing', icon: 'socks' },
    tight: { en: '=tights, pantyhose', de: 'Strumpfhose', parent: 'clothing', icon: 'socks' },
    underwear: {
      en: 'underwear, briefs, boxers, knickers, bra, bodysuit',
      de: 'Unterwäsche, Unterhose, Unterhemd, Boxershorts, Slips, BH',
      parent: 'clothing',
      icon: 'briefs',
    },
    nightwear: {
      en: 'pyjamas, pajamas, nightdress, sleepsuit, dressing gown, bathrobe',
      de: 'Schlafanzug, Pyjama, Nachthemd, Bademantel',
      parent: 'clothing',
    },
    'winter-accessory': {
      en: '>scarf, >scarves, >beanie, >mittens, ~>gloves',
      de: '>Mütze, >Handschuhe, >Strickschal, >Winterschal',
      parent: 'clothing',
      icon: 'scarf',
    },
    shoe: {
      en: 'shoes, trainers, sneakers, >slippers, >sandals, >wellies, >flip flops, ~>boots',
      de: 'Schuhe, Sneaker, >Hausschuhe, >Stiefel, >Sandalen, >Pantoletten',
      icon: 'running-shoe',
    },
    umbrella: { en: 'umbrella', de: 'Regenschirm, Taschenschirm', icon: 'umbrella' },
    luggage: {
      en: 'luggage, >suitcase, >backpack, >rucksack, >handbag, >wallet',
      de: '>Koffer, >Rucksack, >Reisetasche, >Handtasche, >Geldbörse, >Schulranzen',
      icon: 'luggage',
    },
    eyewear: { en: 'reading glasses, sunglasses', de: 'Lesebrille, Sonnenbrille', icon: 'glasses' },
    jewellery: {
      en: 'jewellery, jewelry, >earrings, >necklace, >bracelet',
      de: 'Modeschmuck, >Ohrringe, >Halskette',
    },
  },
};
