import { appliancesAndElectronics } from './aisles/appliances-and-electronics';
import { baby } from './aisles/baby';
import { baking } from './aisles/baking';
import { beerAndCider } from './aisles/beer-and-cider';
import { berriesAndExoticFruit } from './aisles/berries-and-exotic-fruit';
import { biscuits } from './aisles/biscuits';
import { bread } from './aisles/bread';
import { butterAndEggs } from './aisles/butter-and-eggs';
import { cakes } from './aisles/cakes';
import { cereals } from './aisles/cereals';
import { cleaning } from './aisles/cleaning';
import { coldCuts } from './aisles/cold-cuts';
import { condiments } from './aisles/condiments';
import { confectionery } from './aisles/confectionery';
import { cookingSauces } from './aisles/cooking-sauces';
import { deli } from './aisles/deli';
import { fish } from './aisles/fish';
import { flourAndSugar } from './aisles/flour-and-sugar';
import { flowersAndGarden } from './aisles/flowers-and-garden';
import { frozenFood } from './aisles/frozen-food';
import { fruit } from './aisles/fruit';
import { greensAndMushrooms } from './aisles/greens-and-mushrooms';
import { hairAndBody } from './aisles/hair-and-body';
import { hardCheese } from './aisles/hard-cheese';
import { herbs } from './aisles/herbs';
import { homeAndClothes } from './aisles/home-and-clothes';
import { hotDrinks } from './aisles/hot-drinks';
import { householdSupplies } from './aisles/household-supplies';
import { kitchenware } from './aisles/kitchenware';
import { laundryAndDishes } from './aisles/laundry-and-dishes';
import { meatSubstitutes } from './aisles/meat-substitutes';
import { medicines } from './aisles/medicines';
import { milkAndCream } from './aisles/milk-and-cream';
import { nutsAndSeeds } from './aisles/nuts-and-seeds';
import { oilsAndVinegars } from './aisles/oils-and-vinegars';
import { pastaAndNoodles } from './aisles/pasta-and-noodles';
import { pastries } from './aisles/pastries';
import { personalCare } from './aisles/personal-care';
import { pets } from './aisles/pets';
import { podsAndStalks } from './aisles/pods-and-stalks';
import { potatoesAndRoots } from './aisles/potatoes-and-roots';
import { poultry } from './aisles/poultry';
import { pulses } from './aisles/pulses';
import { readyMeals } from './aisles/ready-meals';
import { redMeat } from './aisles/red-meat';
import { riceAndGrains } from './aisles/rice-and-grains';
import { rollsAndDough } from './aisles/rolls-and-dough';
import { saladLeaves } from './aisles/salad-leaves';
import { saltAndSeasonings } from './aisles/salt-and-seasonings';
import { sausagesAndBacon } from './aisles/sausages-and-bacon';
import { savourySnacks } from './aisles/savoury-snacks';
import { softCheese } from './aisles/soft-cheese';
import { softDrinks } from './aisles/soft-drinks';
import { spices } from './aisles/spices';
import { spirits } from './aisles/spirits';
import { spreadsAndSyrups } from './aisles/spreads-and-syrups';
import { stationeryAndLeisure } from './aisles/stationery-and-leisure';
import { tinsAndSoups } from './aisles/tins-and-soups';
import { vegetables } from './aisles/vegetables';
import { waterAndJuice } from './aisles/water-and-juice';
import { wine } from './aisles/wine';
import { yogurtAndDesserts } from './aisles/yogurt-and-desserts';
import type { Aisle } from './entry';

export const aisles: readonly Aisle[] = [
  appliancesAndElectronics,
  baby,
  baking,
  beerAndCider,
  berriesAndExoticFruit,
  biscuits,
  bread,
  butterAndEggs,
  cakes,
  cereals,
  cleaning,
  coldCuts,
  condiments,
  confectionery,
  cookingSauces,
  deli,
  fish,
  flourAndSugar,
  flowersAndGarden,
  frozenFood,
  fruit,
  greensAndMushrooms,
  hairAndBody,
  hardCheese,
  herbs,
  homeAndClothes,
  hotDrinks,
  householdSupplies,
  kitchenware,
  laundryAndDishes,
  meatSubstitutes,
  medicines,
  milkAndCream,
  nutsAndSeeds,
  oilsAndVinegars,
  pastaAndNoodles,
  pastries,
  personalCare,
  pets,
  podsAndStalks,
  potatoesAndRoots,
  poultry,
  pulses,
  readyMeals,
  redMeat,
  riceAndGrains,
  rollsAndDough,
  saladLeaves,
  saltAndSeasonings,
  sausagesAndBacon,
  savourySnacks,
  softCheese,
  softDrinks,
  spices,
  spirits,
  spreadsAndSyrups,
  stationeryAndLeisure,
  tinsAndSoups,
  vegetables,
  waterAndJuice,
  wine,
  yogurtAndDesserts,
];
