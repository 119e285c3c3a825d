import type { Aisle } from '../entry';

export const appliancesAndElectronics: Aisle = {
  defaults: { category: 'other', usual: '1 piece', icon: 'electric-plug' },
  kinds: {
    'coffee-machine': {
      en: 'coffee machine, coffee maker, espresso machine, espresso maker, pod machine',
      de: 'Kaffeemaschine, Kaffeevollautomat, Espressomaschine, Kapselmaschine, Padmaschine, Espressokocher',
    },
    'coffee-grinder': { en: 'coffee grinder', de: 'Kaffeemühle' },
    'milk-frother': { en: 'milk frother, frother', de: 'Milchaufschäumer' },
    kettle: { en: 'electric kettle, jug kettle, tea kettle, ~kettle', de: 'Wasserkocher' },
    toaster: { en: 'toaster, toaster oven', de: 'Toaster' },
    'sandwich-maker': {
      en: 'sandwich maker, toastie maker, sandwich press, panini press, >waffle maker, >waffle iron',
      de: 'Sandwichmaker, >Kontaktgrill, >Waffeleisen, >Raclettegrill',
    },
    'air-fryer': { en: 'air fryer, deep fryer', de: 'Heißluftfritteuse, Fritteuse' },
    'microwave-oven': { en: 'microwave oven, ?microwave', de: 'Mikrowellengerät, ~Mikrowelle' },
    blender: {
      en: 'blender, smoothie maker, juicer',
      de: 'Standmixer, Stabmixer, Entsafter',
      brands: 'NutriBullet',
    },
    'food-processor': {
      en: 'food processor, stand mixer, hand mixer, meat grinder',
      de: 'Küchenmaschine, Handmixer, Handrührgerät, Zerkleinerer, Fleischwolf, Allesschneider',
      brands: 'KitchenAid',
    },
    multicooker: {
      en: 'multicooker, >rice cooker, >slow cooker, >pressure cooker, >egg cooker, >soup maker, >food steamer, ~>cooker',
      de: 'Multikocher, >Reiskocher, >Eierkocher, >Schnellkochtopf, >Dampfgarer',
      brands: 'Instant Pot, Crock-Pot',
    },
    'kitchen-appliance': {
      en: 'kitchen appliance, >bread maker, >ice cream maker, >ice maker, >popcorn maker, >pasta maker, >yogurt maker, >sparkling water maker, >pizza oven, >vacuum sealer',
      de: 'Küchengerät, >Brotbackautomat, >Eismaschine, >Popcornmaschine, >Nudelmaschine, >Wassersprudler, >Pizzaofen, >Minibackofen, >Kochplatte, >Vakuumierer',
      brands: 'SodaStream',
    },
    fridge: {
      en: 'fridge freezer, refrigerator, chest freezer, mini fridge, wine fridge, ~fridge',
      de: 'Kühlschrank, Gefrierschrank, Gefriertruhe',
    },
    'washing-machine': { en: 'washing machine, tumble dryer', de: 'Waschmaschine, Wäschetrockner' },
    'vacuum-cleaner': {
      en: 'vacuum cleaner, robot vacuum, stick vacuum, steam cleaner, ~vacuum',
      de: 'Staubsauger, Saugroboter, Akkusauger, Dampfreiniger',
      brands: 'Dyson, Hoover, Bissell',
    },
    'steam-iron': {
      en: 'steam iron, garment steamer',
      de: 'Bügeleisen, Bügelstation, Dampfglätter',
    },
    'electric-fan': {
      en: 'electric fan, desk fan, tower fan, pedestal fan, >air conditioner, >air purifier, >humidifier, >dehumidifier',
      de: 'Ventilator, >Klimagerät, >Luftreiniger, >Luftbefeuchter, >Luftentfeuchter',
    },
    heater: { en: 'heater', de: 'Heizlüfter, Heizstrahler' },
    'hair-dryer': {
      en: 'hair dryer, straighteners, curling iron',
      de: 'Haartrockner, Föhn, Glätteisen, Lockenstab',
    },
    'electric-shaver': {
      en: 'electric shaver, shaver, beard trimmer, hair clippers, epilator, ~trimmer',
      de: 'Elektrorasierer, Haarschneider, Bartschneider, Epilierer',
      icon: 'razor',
    },
    'sewing-machine': { en: 'sewing machine', de: 'Nähmaschine', icon: 'sewing-needle' },
    phone: {
      en: 'phone, smartphone, mobile phone, iPhone, samsung galaxy',
      de: 'Smartphone, Handy, Telefon',
      icon: 'mobile-phone',
    },
    computer: {
      en: 'computer, laptop, chromebook, MacBook, iPad, tablet pc, android tablet, galaxy tab',
      de: 'Computer, Laptop, Tablet-PC',
      icon: 'laptop',
    },
    'computer-accessory': {
      en: 'computer accessories, >keyboard, >wireless mouse, >webcam, >router, >memory card, >flash drive, >usb stick',
      de: 'Computerzubehör, >Tastatur, >Speicherkarte, >USB-Stick, >Festplatte',
      icon: 'keyboard',
    },
    smartwatch: {
      en: 'smartwatch, apple watch, fitness tracker, ~watch',
      de: 'Smartwatch, Armbanduhr, Fitnesstracker',
      icon: 'watch',
    },
    television: {
      en: 'television, smart TV, ~TV, >monitor',
      de: 'Fernseher, Smart-TV',
      icon: 'television',
    },
    headphone: {
      en: 'headphones, earphones, earbuds, headset, AirPods',
      de: 'Kopfhörer',
      icon: 'headphone',
    },
    speaker: { en: 'speaker, soundbar, radio', de: 'Lautsprecher, Soundbar, Radio', icon: 'radio' },
    camera: { en: 'camera, dash cam, baby monitor', de: 'Kamera, Babyphone', icon: 'camera' },
    charger: {
      en: 'charger, charging cable, usb cable, hdmi cable, power bank',
      de: 'Ladegerät, Ladekabel, Powerbank',
    },
    'extension-lead': {
      en: 'extension lead, extension cord, power strip',
      de: 'Verlängerungskabel, Steckdosenleiste, Kabeltrommel',
    },
    printer: { en: 'printer', de: 'Drucker', icon: 'printer' },
    'printer-ink': {
      en: 'printer ink, ink cartridge, toner cartridge',
      de: 'Druckerpatrone, Tintenpatrone',
      icon: 'printer',
    },
    'games-console': {
      en: 'games console, video game, PlayStation, Xbox, Nintendo Switch',
      de: 'Spielkonsole, Videospiel',
      icon: 'video-game',
    },
  },
};
