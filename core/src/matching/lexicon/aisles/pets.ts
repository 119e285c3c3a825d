import type { Aisle } from '../entry';

export const pets: Aisle = {
  defaults: { category: 'pets', usual: '1 piece', icon: 'paw-prints' },
  kinds: {
    'pet-food': {
      en: 'pet food',
      de: 'Tierfutter, Tiernahrung, Alleinfutter, ~Nassfutter, ~Trockenfutter',
      brands:
        "Purina, Iams, Royal Canin, Blue Buffalo, Harringtons, Hill's Science, Science Diet, Eukanuba, Pro Plan, Nutro, Orijen, Acana, Taste of the Wild, Merrick, Natural Balance, Pure Balance, Stella & Chewy's, Authority @US @CA, Nutrience, Performatrin, Nutrition First, James Wellbeloved, Arden Grange, Scrumbles, HiLife, Edgard & Cooper, Natures Menu, Black Hawk, Ivory Coat, Ziwi, Nature's Gift, Vetalogica, V.I.P. Petfoods, Josera, Bozita, Real Nature, Select Gold, Dein Bestes, Wildes Land, Almo Nature, Mera @DE @AT, Crave @DE @AT",
      umbrella: true,
      usual: '1 kg',
    },
    'cat-food': {
      en: 'cat food, kitten food, food for cats, ~cat, ~kitten',
      de: 'Katzenfutter, Katzennahrung, Kittenfutter, ~Katze, Katzenmenü, Katzenvollnahrung, Kittennahrung',
      brands:
        "Whiskas, Sheba, Friskies, Fancy Feast, Meow Mix, Kitekat, 9Lives, Gourmet Perle, Gourmet Gold, Coshida, Miamor, Felix @GB @AU @DE, Purina Gourmet, Special Kitty, Kit & Kaboodle, Tiki Cat, Tastefuls, Luvsome, Snappy Tom, Fussy Cat, Smitten @AU, Dine @AU, Silvester's @AU, Ultimates Indulge, Meowing Heads, Katkin, As Good As It Looks, So gut wie es aussieht, Felix Sensations, Felix Tasty Shreds, Gourmet Mon Petit, Gourmet Revelations, Cachet @DE @AT, Kokett, Catessy, Happy Cat, Kattovit, Schmusy, Mjamjam, Animonda Carny, Vitakraft Poesie, Pussy @AT, Topic @DE",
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
      en: 'dog food, puppy food, food for dogs, ~dog, ~puppy, dog loaf, dog roll @AU',
      de: 'Hundefutter, Hundenahrung, Welpenfutter, ~Hund, Hundemenü, Hundevollnahrung, Hundewurst, Welpennahrung',
      brands:
        "Pedigree, Cesar, Winalot, Chappie, Chappi, Frolic, Beneful, Alpo, Freshpet, Rinti, My Dog, Supercoat, Ol' Roy, Gravy Train, Moist & Meaty, Nature's Recipe, Bakers Adult, Bakers Meaty, Bakers Superfoods, Butcher's Tripe, Forthglade, Barking Heads, Naturo, Burgess Supadog, Chum @AU, Lucky Dog, Prime100, Scotty's @AU, Julius @AU, Orlando @DE @AT @GB, Romeo @DE @AT, Happy Dog, Wolfsblut, GranCarno, Rocco @DE @AT, Belcando",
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
      brands:
        'Dreamies, Temptations, Churu, Lick-e-Lix, Catisfactions, Friskies Party Mix, Felix Party Mix, Felix Goody Bag, Felix KnabberMix, Felix Crispies, Delectables, GimCat, Whiskas Knuspertaschen, Whiskas Dentabites, Cat Yums',
      usual: '60 g',
      icon: 'cat-face',
    },
    'dog-treat': {
      en: 'dog treats, dog chews, dog biscuits, dog snacks, puppy treats, treats for dogs, dental sticks, dental chews, dog bones, rawhide, pig ears, training treats, bully sticks, gravy bones, =dental snacks',
      de: 'Hundesnacks, Hundeleckerli, Hundekuchen, Hundekekse, Kauknochen, Kausnack, Kaustangen, ~Leckerli, Kausticks, Kaurollen, Kauknoten, Kaustreifen für Hunde, Ochsenziemer',
      brands:
        "Dentastix, Schmackos, Milk-Bone, Bonio, Markies, Greenies, Beggin', Pup-Peroni, Good Boy, Jumbone, Dentalife, Pedigree Rodeo, Pedigree Ranchos, Pedigree Tasty Minis, Biscrok, Marrobone, Whimzees, DreamBone, SmartBones, Busy Bone, Nudges, Milo's Kitchen, Good 'n' Fun, Bakers Sizzlers, Bakers Allsorts, Bakers Whirlers, Winalot Shapes, Wagg Yumms, Adventuros, Frolic Rodeo, Vitapet, Denta Stix",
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
      brands:
        "Catsan, Tidy Cats, Fresh Step, Biokat's, Clump & Seal, Scoop Away, Ever Clean, Sanicat, Breeders Choice, Cat's Best, Cat's Pride, Maxx Scoop, Chandler Original",
      usual: '10 l',
      icon: 'cat',
    },
    'poo-bag': {
      en: 'poo bags, poop bags, dog waste bags, doggy bags',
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
      en: 'pet accessories, dog bed, cat bed, pet bed, dog lead, leash, dog collar, dog bowl, pet bowl, litter tray, litter box, >litter liners, >cat litter liners, >litter spray, >litter freshener, >litter deodoriser, >litter scoop',
      de: 'Tierzubehör, Hundebett, Hundeleine, Futternapf, Katzenklo, Katzentoilette',
      brands: 'Litter Genie',
    },
    'pet-shampoo': { en: 'pet shampoo, dog shampoo', de: 'Hundeshampoo', usual: '250 ml' },
    'flea-treatment': {
      en: 'flea treatment, flea collar, flea and tick, wormer, worming tablets, flea tablets, flea spray, flea spot on',
      de: 'Flohmittel, Flohhalsband, Wurmkur',
      brands: 'Frontline, Bob Martin',
    },
    'bird-food': {
      en: 'bird food, bird seed, fat balls, suet balls, suet pellets, mealworms, budgie seed, =wild bird, suet cakes, suet blocks, bird feed',
      de: 'Vogelfutter, Meisenknödel, Streufutter, Sittichfutter, Kanarienfutter, Fettfutter, Meisenringe',
      brands: 'Trill, Peckish, Audubon Park',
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
      en: 'rabbit food, hamster food, guinea pig food, rabbit nuggets, ~guinea pig, ~hamster',
      de: 'Nagerfutter, Kaninchenfutter, Hamsterfutter, Meerschweinchenfutter, Nagersticks, Nagersnack, ~Nager, ~Zwergkaninchen',
      usual: '1 kg',
      icon: 'rabbit-face',
    },
    'pet-bedding': {
      en: 'pet bedding, wood shavings, meadow hay, timothy hay',
      de: 'Kleintierstreu, Einstreu, Wiesenheu, Vogelsand',
      usual: '1 kg',
      icon: 'hamster',
    },
  },
};
