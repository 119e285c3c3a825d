import { baking } from './aisles/baking';
import { berriesAndExoticFruit } from './aisles/berries-and-exotic-fruit';
import { butterAndEggs } from './aisles/butter-and-eggs';
import { cereals } from './aisles/cereals';
import { coldCuts } from './aisles/cold-cuts';
import { condiments } from './aisles/condiments';
import { cookingSauces } from './aisles/cooking-sauces';
import { deli } from './aisles/deli';
import { fish } from './aisles/fish';
import { flourAndSugar } from './aisles/flour-and-sugar';
import { frozenFood } from './aisles/frozen-food';
import { fruit } from './aisles/fruit';
import { greensAndMushrooms } from './aisles/greens-and-mushrooms';
import { hardCheese } from './aisles/hard-cheese';
import { meatSubstitutes } from './aisles/meat-substitutes';
import { milkAndCream } from './aisles/milk-and-cream';
import { oilsAndVinegars } from './aisles/oils-and-vinegars';
import { pastaAndNoodles } from './aisles/pasta-and-noodles';
import { potatoesAndRoots } from './aisles/potatoes-and-roots';
import { poultry } from './aisles/poultry';
import { pulses } from './aisles/pulses';
import { readyMeals } from './aisles/ready-meals';
import { redMeat } from './aisles/red-meat';
import { riceAndGrains } from './aisles/rice-and-grains';
import { saladLeaves } from './aisles/salad-leaves';
import { sausagesAndBacon } from './aisles/sausages-and-bacon';
import { softCheese } from './aisles/soft-cheese';
import { spreadsAndSyrups } from './aisles/spreads-and-syrups';
import { tinsAndSoups } from './aisles/tins-and-soups';
import { vegetables } from './aisles/vegetables';
import { yogurtAndDesserts } from './aisles/yogurt-and-desserts';
import type { Aisle } from './entry';

export const aisles: readonly Aisle[] = [
  baking,
  berriesAndExoticFruit,
  butterAndEggs,
  cereals,
  coldCuts,
  condiments,
  cookingSauces,
  deli,
  fish,
  flourAndSugar,
  frozenFood,
  fruit,
  greensAndMushrooms,
  hardCheese,
  meatSubstitutes,
  milkAndCream,
  oilsAndVinegars,
  pastaAndNoodles,
  potatoesAndRoots,
  poultry,
  pulses,
  readyMeals,
  redMeat,
  riceAndGrains,
  saladLeaves,
  sausagesAndBacon,
  softCheese,
  spreadsAndSyrups,
  tinsAndSoups,
  vegetables,
  yogurtAndDesserts,
];
