/** Invented products, one a line: name (* if every store has it) | size | pence | brand. */
export const shelves = {
  'Fresh this week': `
    Bananas* | 5 pack | 89
    Gala Apples* | 6 pack | 169
    Organic Braeburn Apples | 4 pack | 210
    Conference Pears | 550 g | 159
    Easy Peeler Clementines | 600 g | 135
    Large Oranges | 4 pack | 189
    Lemon* | each | 32
    Lime | each | 26
    Strawberries | 400 g | 249
    Blueberries | 150 g | 179
    Raspberries | 150 g | 209
    Red Seedless Grapes | 500 g | 195
    Ripe Mango | each | 115
    Pineapple | each | 139
    Kiwi Fruit | 6 pack | 125
    Ripe Avocado | each | 89
    Watermelon | each | 349
    Vine Tomatoes* | 500 g | 149
    Cherry Tomatoes | 330 g | 105
    Cucumber* | each | 85
    Iceberg Lettuce | each | 79
    Baby Spinach | 240 g | 139
    Broccoli | 360 g | 82
    Carrots* | 1 kg | 65
    Brown Onions* | 1 kg | 99
    Spring Onions | 100 g | 62
    Garlic | 3 pack | 79
    White Potatoes* | 2 kg | 139
    White Potatoes | 7.5 kg | 449
    Sweet Potatoes | 1 kg | 125
    Mixed Peppers | 3 pack | 175
    Courgettes | 500 g | 139
    Aubergine | each | 95
    Chestnut Mushrooms | 250 g | 115
    Fresh Basil | 30 g | 59
    Whole Milk* | 1 l | 115
    Semi-Skimmed Milk* | 2 l | 165
    Organic Whole Milk | 1 l | 149 | Clover Vale
    Oat Milk | 1 l | 155 | Fernhill
    Chocolate Milk | 1 l | 145 | Clover Vale
    Buttermilk | 300 ml | 85
    Salted Butter* | 250 g | 199
    Unsalted Butter* | 200 g | 215 | Clover Vale
    Double Cream | 300 ml | 145
    Soured Cream | 300 ml | 110
    Greek Style Yogurt* | 500 g | 125
    Strawberry Yogurt | 4 x 125 g | 149 | Clover Vale
    Mature Cheddar* | 400 g | 299
    Mozzarella | 125 g | 79
    Feta | 200 g | 189
    Parmesan | 170 g | 345
    Cream Cheese | 200 g | 105
    Free Range Eggs* | 6 pack | 169
    Large Free Range Eggs* | 12 pack | 309
    Chicken Breast Fillets* | 650 g | 479
    Chicken Thighs | 1 kg | 315
    Whole Chicken | 1.5 kg | 489
    Beef Mince* | 500 g | 359
    Sirloin Steak | 225 g | 549
    Pork Chops | 540 g | 389
    Pork Sausages | 400 g | 235 | Tollgate Farm
    Smoked Back Bacon | 300 g | 219
    Honey Roast Ham | 120 g | 189 | Tollgate Farm
    Salmon Fillets | 240 g | 425
    Smoked Salmon | 100 g | 349
    Cod Fillets | 250 g | 419
    King Prawns | 150 g | 299
    Firm Tofu | 300 g | 179 | Fernhill
    Houmous | 200 g | 115
    White Farmhouse Loaf* | 800 g | 129
    Wholemeal Bread* | 800 g | 135 | Millrace
    Sourdough Loaf | 500 g | 215 | Millrace
    Crusty Bread Roll | each | 30
    Garlic Bread | 210 g | 89
    All Butter Croissants | 4 pack | 179
    Plain Bagels | 5 pack | 149 | Millrace
    Tortilla Wraps | 8 pack | 119
    Crumpets | 6 pack | 55
    Carrot Cake | 400 g | 289
  `,
  'Fill the cupboard': `
    Rolled Porridge Oats* | 1 kg | 125
    Corn Flakes | 500 g | 149 | Sunnyside
    Fruit and Nut Muesli | 750 g | 235 | Sunnyside
    Honey Granola | 500 g | 219 | Sunnyside
    Spaghetti* | 500 g | 75
    Penne | 500 g | 119 | Casa Verdi
    Egg Noodles | 250 g | 105
    Basmati Rice* | 1 kg | 185
    Long Grain Rice | 1 kg | 135
    Rice Pudding | 400 g | 69
    Couscous | 500 g | 109
    Red Lentils | 500 g | 145
    Plain Flour* | 1.5 kg | 79
    Self-Raising Flour | 1.5 kg | 85
    Granulated Sugar* | 1 kg | 109
    Icing Sugar | 500 g | 135
    Baking Powder | 170 g | 95
    Table Salt | 750 g | 65
    Ground Black Pepper | 50 g | 115
    Smoked Paprika | 45 g | 105
    Ground Cinnamon | 40 g | 99
    Extra Virgin Olive Oil | 500 ml | 549 | Casa Verdi
    Sunflower Oil | 1 l | 199
    Balsamic Vinegar | 250 ml | 165 | Casa Verdi
    Chopped Tomatoes* | 400 g | 47
    Tomato Purée | 200 g | 62
    Tomato Ketchup | 550 g | 145
    Cream of Tomato Soup | 400 g | 72
    Tomato and Basil Pasta Sauce | 500 g | 129 | Casa Verdi
    Green Pesto | 190 g | 139 | Casa Verdi
    Mayonnaise | 500 ml | 159
    Dijon Mustard | 185 g | 79
    Soy Sauce | 150 ml | 85
    Baked Beans* | 4 x 410 g | 175
    Butter Beans* | 400 g | 55
    Chickpeas | 400 g | 52
    Tinned Sweetcorn | 325 g | 65
    Tuna Chunks in Brine | 4 x 145 g | 299
    Coconut Milk* | 400 ml | 89
    Chicken Stock Cubes | 100 g | 79
    Strawberry Jam | 454 g | 115
    Orange Marmalade | 454 g | 99
    Clear Honey | 340 g | 189
    Crunchy Peanut Butter* | 340 g | 165
    Hazelnut Chocolate Spread* | 400 g | 195
    Ground Coffee* | 227 g | 329 | Ember Roast
    Espresso Coffee Beans | 500 g | 749 | Ember Roast
    Instant Coffee* | 200 g | 375
    Coffee Pods | 10 pack | 239 | Ember Roast
    Coffee Filters | 40 pack | 119
    English Breakfast Tea Bags* | 80 pack | 165 | Kettle Row
    Green Tea | 20 pack | 109 | Kettle Row
    Hot Chocolate | 400 g | 229
    Raisins | 500 g | 189
    Walnuts | 200 g | 249
    Almonds | 200 g | 225
  `,
  'Treats, drinks and freezer': `
    Milk Chocolate* | 100 g | 95
    Dark Chocolate | 100 g | 169 | Cocoa Mill
    Chocolate Chip Cookies | 200 g | 115 | Cocoa Mill
    Digestive Biscuits | 400 g | 75
    All Butter Shortbread | 210 g | 129
    Cream Crackers | 300 g | 65
    Ready Salted Crisps | 6 x 25 g | 135
    Cheese and Onion Crisps | 150 g | 149 | Crackle
    Tortilla Chips | 200 g | 109 | Crackle
    Sweet Popcorn | 100 g | 105 | Crackle
    Salted Peanuts | 200 g | 99
    Wine Gums | 190 g | 89
    Cereal Bars | 6 pack | 129 | Sunnyside
    Smooth Orange Juice* | 1 l | 165
    Pressed Apple Juice | 1 l | 149
    Orange Squash | 1 l | 105
    Still Water* | 6 x 1.5 l | 239
    Sparkling Water | 2 l | 55
    Cola | 6 x 330 ml | 299 | Fizzwell
    Cola Zero Sugar | 2 l | 149 | Fizzwell
    Cloudy Lemonade | 2 l | 89 | Fizzwell
    Tonic Water | 1 l | 75
    Ginger Beer | 1 l | 109 | Fizzwell
    Iced Coffee Latte | 250 ml | 119 | Ember Roast
    Premium Lager | 4 x 440 ml | 439 | Old Lock
    Pale Ale | 500 ml | 189 | Old Lock
    Apple Cider | 4 x 440 ml | 349
    Merlot Red Wine | 75 cl | 625
    Sauvignon Blanc | 75 cl | 689
    Prosecco | 75 cl | 749
    London Dry Gin | 70 cl | 1499
    Vanilla Ice Cream | 900 ml | 235 | Clover Vale
    Orange Ice Lollies | 6 pack | 145
    Margherita Pizza | 340 g | 219 | Casa Verdi
    Pepperoni Pizza | 350 g | 245 | Casa Verdi
    Oven Chips | 1.5 kg | 215
    Frozen Garden Peas | 900 g | 139
    Frozen Mixed Berries | 500 g | 275
    Fish Fingers | 300 g | 199
    Chicken Nuggets | 450 g | 209
    Beef Lasagne | 400 g | 265
    Chicken Tikka Masala | 400 g | 289
    Veggie Burgers | 227 g | 195 | Fernhill
    Apple Pie | 550 g | 199
  `,
  'Home, health and pets': `
    Toilet Tissue* | 9 rolls | 399 | Cloudsoft
    Kitchen Roll | 2 rolls | 199 | Cloudsoft
    Facial Tissues | 72 pack | 89 | Cloudsoft
    Lemon Washing Up Liquid* | 500 ml | 85 | Gleam
    Dishwasher Tablets | 30 pack | 349 | Gleam
    Dishwasher Salt | 2 kg | 169
    Laundry Detergent | 1.5 l | 389 | Gleam
    Fabric Conditioner | 1 l | 169 | Gleam
    Multi-Surface Cleaner | 750 ml | 119 | Gleam
    Thick Bleach | 750 ml | 72
    Sponge Scourers | 6 pack | 59
    Bin Bags | 20 pack | 179
    Kitchen Foil | 1 roll | 149
    Cling Film | 1 roll | 119
    AA Batteries | 4 pack | 249
    LED Light Bulb | each | 275
    Tea Lights | 50 pack | 225
    Apple Shampoo | 400 ml | 149 | Willow Bay
    Coconut Conditioner | 400 ml | 149 | Willow Bay
    Mint Shower Gel | 250 ml | 99 | Willow Bay
    Milk and Honey Hand Wash | 500 ml | 89 | Willow Bay
    Cocoa Body Butter | 200 ml | 299 | Willow Bay
    Toothpaste* | 100 ml | 125
    Toothbrushes | 2 pack | 139
    Mouthwash | 500 ml | 169
    Roll-On Deodorant | 50 ml | 115
    Disposable Razors | 5 pack | 189
    Sanitary Towels | 14 pack | 105
    Sun Cream | 200 ml | 399 | Willow Bay
    Plasters | 40 pack | 109
    Nappies | 44 pack | 449 | Little Wren
    Baby Wipes | 60 pack | 75 | Little Wren
    Baby Food Pouch Apple and Pear | 100 g | 85 | Little Wren
    Cat Food with Salmon | 12 x 100 g | 349 | Tailwind
    Dry Cat Food with Chicken | 950 g | 229 | Tailwind
    Cat Litter | 10 l | 379
    Dog Food with Beef | 6 x 400 g | 459 | Tailwind
    Dog Treats | 200 g | 125 | Tailwind
  `,
};
