const sizes = `small, medium, large, big, mini, baby, little, petite, giant, jumbo, colossal,
  extra, xl, xxl, king, size, sized, family, value, bulk, club, twin, single, double, triple,
  half, quarter, whole, long, short, thick, thin, thinly, fine, finely, coarse, regular, standard,
  min, minimum, avg, weight, x, s, funsize, assorted, mixed, variety, varieties, selection,
  selected, multi, mega, super, ultra, thin sliced, thin cut, twinpack`;

const cuts = `slice, sliced, piece, chunk, chunky, cube, cubed, diced, chopped, cut, halves,
  portion, strip, stick, baton, floret, spear, tip, heart, leaf, stalk, stem, crown, root, bulb,
  segment, ring, round, wedge, block, wheel, log, truckle, flake, flaked, kernel, grain, crystal,
  grated, shredded, shaved, crumbled, minced, crushed, peeled, pitted, trimmed, shelled, blanched,
  slivered, split, boneless, skinless, bone, bone in, skin, skin on, shell, tail, breast, leg,
  loin, shoulder, neck, shank, belly, bird, flesh, cap, combo, rump, joint, medallion, filet,
  side, back, center, centre, top, bottom, lean, rindless, seedless, stoneless, butterflied,
  deveined, grinder, mill, shaker, refill, squeezy, squeeze, resealable, skin off, tail off,
  tail on, rind on, rind off, midloin, frenched, twist and squeeze`;

const colours = `red, green, yellow, white, black, brown, blue, purple, pink, golden, gold, ruby, silver, dark,
  light, rainbow, blush, amber, clear, cloudy, tricolore, bianco, blanco, rosso`;

const qualities = `new, classic, original, traditional, natural, naturally, pure, plain, simply,
  simple, real, premium, finest, best, choice, select, prime, special, specially, signature,
  deluxe, luxury, gourmet, quality, grade, class, fancy, essential, everyday, basic, savers,
  smart, great, good, perfect, perfectly, imperfect, wonky, odd, ultimate, authentic, artisan,
  homestyle, rustic, sun, lite, lighter, lightly, slightly, mild, mature, matured, vintage, aged,
  old, young, sharp, tasty, strong, rich, creamy, smooth, soft, firm, hard, crunchy, crusty,
  crumbly, fluffy, tender, juicy, succulent, =sweet, supersweet, hot, dry, ripe, ripen, ripened,
  ready, blend, extra flavour, ready to cook, easy, quick, instant, washed, unwashed, brushed,
  unwaxed, salted, unsalted, unsmoked, cured, sweetened, unsweetened, filtered, pasteurised,
  pasteurized, homogenised, pressed, squeezed, cold, chilled, refined, virgin, enriched, bleached,
  unbleached, fortified, wholemeal, wholewheat, wholegrain, multigrain, multiseed, seeded, malted,
  wheat, rye, spelt, durum, stonebaked, baked, batch, farmhouse, bronze, wild, farmed, caught,
  farm, farmer, field, garden, orchard, tree, greenhouse, hothouse, vine, grown, local, seasonal,
  summer, winter, spring, autumn, heritage, heirloom, free range, cage free, free run, barn, cage,
  caged, outdoor, bred, reared, raised, grass, halal, kosher, fairtrade, rspca, approved, assured,
  responsibly, sourced, sustainably, msc, asc, pdo, dop, aop, pgi, usda, angus, wagyu, protein,
  fibre, fiber, gluten, lactose, dairy, calorie, sodium, alcohol, omega, high, full, full fat,
  half fat, natural fat, cooking, baking, roasting, frying, grilling, slicing, snacking, eating,
  table, home, country, market, kitchen, deli, bakery, butcher, brand, limited, edition,
  collection, the, a, an, to, at, it, our, your, my, just, so, very, all, all purpose, breakfast,
  kids, bits, free from, previously frozen, thawed, star, never frozen, not from concentrate,
  from concentrate, microwave, microwaveable, full of flavour, full flavour, rich roast, blossom,
  wildflower, set, runny, barista, uht, long life, bite size, bite sized, small curd, large curd,
  some pulp, high pulp, lots of pulp, extra pulp, individually wrapped, cold water, on the bottom,
  on the go, for one, for two, natural juices, water added, with rib meat, upside down, fragrant,
  nutty, peppery, tangy, earthy, delicate, versatile, mellow, bold, any, product of,
  no antibiotics, robust, color added, danish style, cream on top, heart smart, no added hormones,
  less sugar and fat, air chilled, triple creme, pickling, sweet cream, lowfat, nonfat,
  smoke flavor`;

const origins = `british, english, scottish, welsh, irish, cornish, jersey, yorkshire, french, italian, spanish,
  greek, dutch, german, swiss, polish, european, american, canadian, australian, aussie, tasmanian,
  new zealand, california, mexican, indian, thai, chinese, japanese, asian, atlantic, pacific, alaskan,
  norwegian, mediterranean, continental, imported`;

const varieties = `gala, fuji, cox, mcintosh, ambrosia, conference, anjou, william, navel,
  imperial, cavendish, hass, shepard, kent, kensington, ataulfo, roma, truss, piccolo, marzano,
  chantenay, desiree, charlotte, rooster, dutch cream, russet, vidalia, butternut, sable,
  sweetheart, sugardrop, ruby red, star ruby, creme gold, carisma, sebago, nicola, solanato,
  jarrahdale, calypso, honey gold, modi, bravo, medley mix, mix a mato`;

// Chains and their own labels, and brands whose names hold a food's.
const labels = `Tesco, Asda, Sainsbury's, Morrisons, Waitrose, Co-op, Ocado, Iceland, Aldi, Lidl,
  Woolworths, Coles, Macro, IGA, Walmart, Marketside, Kroger, Publix, Safeway, Wegmans, Kirkland,
  Compliments, tropical sun, blue ribbon, blue menu, no name, maple leaf, maple lodge, peppertree,
  cherry tree, oak smoked, apple wood, cherry wood, honey suckle, sugar loaf,
  taste the difference, bake shop, ready set cook, forest feast, spice world, donut shop,
  donut store, rich yolk, golden yolk, boar's head, inspired to cook, crisp n dry, squeaky bean,
  chip shop, coles graze, family roast, market street, rosedene farms, suntrail farms`;

// Canadian names repeat the product in French. These words must not read as a second noun.
const french = `boeuf, porc, poulet, dindon, agneau, veau, jambon, saumon, truite, morue, crevette, poitrine,
  cuisse, pilon, aile, cotelette, bifteck, longe, hache, maigre, desosse, desossee, entier, frais,
  lait, beurre, fromage, oeuf, pomme, poire, banane, fraise, framboise, bleuet, cerise, peche, citron,
  mangue, ananas, avocat, tomate, concombre, poivron, oignon, carotte, brocoli, chou, fleur, laitue, celeri,
  epinard, asperge, champignon, ail, mais, patate, terre, sans, pepin`;

export const descriptors = [
  sizes,
  cuts,
  colours,
  qualities,
  origins,
  varieties,
  labels,
  french,
].join(', ');
