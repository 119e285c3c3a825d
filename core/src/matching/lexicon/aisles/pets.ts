import type { Aisle } from '../entry';

export const pets: Aisle = {
  defaults: { category: 'pets', usual: '1 piece', icon: 'paw-prints' },
  kinds: {
    'pet-food': {
      en: 'pet food',
      de: 'Tierfutter, Tiernahrung, Alleinfutter, ~Nassfutter, ~Trockenfutter',
      brands: 'Purina, Iams, Royal Canin, Blue Buffalo, Harringtons',
      umbrella: true,
      usual: '1 kg',
    },
    'cat-food': {
      en: 'cat food, kitten food, food for cats, ~cat, ~kitten',
      de: 'Katzenfutter, Katzennahrung, Kittenfutter, ~Katze',
      brands:
        'Whiskas, Sheba, Friskies, Fancy Feast, Meow Mix, Kitekat, 9Lives, Gourmet Perle, Gourmet Gold, Coshida, Miamor, Felix @GB @AU @DE, Purina Gourmet',
      parent: 'pet-food',
      icon: 'cat-face',
    },
    'wet-cat-food': {
      en: 'wet cat food, cat pouches, cat food pouches, canned cat food, cat wet food',
      de: 'Katzennassfutter, Katzennassnahrung, Nassfutter für Katzen',
      parent: 'cat-food',
    },
    'dry-cat-food': {
      en: 'dry cat food, cat biscuits, cat kibble, cat dry food',
      de: 'Katzentrockenfutter, Katzentrockennahrung, Trockenfutter für Katzen',
      brands: 'Go-Cat, Cat Chow',
      parent: 'cat-food',
      usual: '2 kg',
    },
    'dog-food': {
      en: 'dog food, puppy food, food for dogs, ~dog, ~puppy',
      de: 'Hundefutter, Hundenahrung, Welpenfutter, ~Hund',
      brands:
        'Pedigree, Cesar, Winalot, Chappie, Chappi, Frolic, Beneful, Alpo, Freshpet, Rinti, My Dog, Supercoat',
      parent: 'pet-food',
      usual: '2 kg',
      icon: 'dog-face',
    },
    'wet-dog-food': {
      en: 'wet dog food, canned dog food, dog food tins, dog wet food',
      de: 'Hundenassfutter, Hundenassnahrung, Nassfutter für Hunde',
      parent: 'dog-food',
    },
    'dry-dog-food': {
      en: 'dry dog food, dog kibble, dog dry food, ~kibble',
      de: 'Hundetrockenfutter, Hundetrockennahrung, Trockenfutter für Hunde',
      brands: "Dog Chow, Kibbles 'n Bits, Wagg",
      parent: 'dog-food',
      usual: '3 kg',
    },
    'cat-treat': {
      en: 'cat treats, cat snacks, cat sticks, treats for cats, catnip',
      de: 'Katzensnacks, Katzenleckerli, Katzensticks',
      brands: 'Dreamies, Temptations, Churu, Lick-e-Lix',
      usual: '60 g',
      icon: 'cat-face',
    },
    'dog-treat': {
      en: 'dog treats, dog chews, dog biscuits, dog snacks, puppy treats, treats for dogs, dental sticks, dental chews, dog bones, rawhide, pig ears',
      de: 'Hundesnacks, Hundeleckerli, Hundekuchen, Hundekekse, Kauknochen, Kausnack, Kaustangen, ~Leckerli',
      brands:
        "Dentastix, Schmackos, Milk-Bone, Bonio, Markies, Greenies, Beggin', Pup-Peroni, Good Boy, Jumbone",
      usual: '200 g',
      icon: 'bone',
    },
    'cat-milk': {
      en: 'cat milk, kitten milk, pet milk, puppy milk',
      de: 'Katzenmilch',
      usual: '200 ml',
      icon: 'cat-face',
    },
    'cat-litter': {
      en: 'cat litter, kitty litter, litter',
      de: 'Katzenstreu, Klumpstreu, Hygienestreu, ~Streu',
      brands: "Catsan, Tidy Cats, Fresh Step, Biokat's",
      usual: '10 l',
      icon: 'cat',
    },
    'poo-bag': {
      en: 'poo bags, poop bags, dog waste bags',
      de: 'Hundekotbeutel, Kotbeutel, Gassibeutel',
      usual: '100 piece',
    },
    'puppy-pad': {
      en: 'puppy pads, training pads, pee pads',
      de: 'Welpenunterlagen',
      usual: '30 piece',
    },
    'pet-toy': {
      en: 'pet toy, dog toy, cat toy, scratching post',
      de: 'Hundespielzeug, Katzenspielzeug, Kratzbaum',
    },
    'pet-accessory': {
      en: 'pet accessories, dog bed, cat bed, pet bed, dog lead, leash, dog collar, dog bowl, pet bowl, litter tray, litter box, >litter liners, >cat litter liners',
      de: 'Tierzubehör, Hundebett, Hundeleine, Futternapf, Katzenklo, Katzentoilette',
    },
    'pet-shampoo': { en: 'pet shampoo, dog shampoo', de: 'Hundeshampoo', usual: '250 ml' },
    'flea-treatment': {
      en: 'flea treatment, flea collar, flea and tick, wormer, worming tablets',
      de: 'Flohmittel, Flohhalsband, Wurmkur',
      brands: 'Frontline, Bob Martin',
    },
    'bird-food': {
      en: 'bird food, bird seed, fat balls, suet balls, suet pellets, mealworms',
      de: 'Vogelfutter, Meisenknödel, Streufutter',
      brands: 'Trill, Peckish',
      usual: '1 kg',
      icon: 'bird',
    },
    'fish-food': {
      en: 'fish food, goldfish flakes, pond sticks',
      de: 'Fischfutter, Teichsticks',
      brands: 'TetraMin',
      usual: '100 g',
      icon: 'tropical-fish',
    },
    'small-pet-food': {
      en: 'rabbit food, hamster food, guinea pig food, rabbit nuggets',
      de: 'Nagerfutter, Kaninchenfutter, Hamsterfutter, Meerschweinchenfutter',
      usual: '1 kg',
      icon: 'rabbit-face',
    },
    'pet-bedding': {
      en: 'pet bedding, wood shavings, meadow hay, timothy hay',
      de: 'Kleintierstreu, Einstreu, Wiesenheu',
      usual: '1 kg',
      icon: 'hamster',
    },
  },
};
