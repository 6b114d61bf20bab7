import { listFoodTerms } from '@ironweek/core/nutrition/food-terms';

/**
 * USDA's data does not say how much a food is eaten: it analysed cottonseed oil five times as often as olive oil. This
 * model-written list fills that gap. An entry is the leading parts of a name, the most eaten first, and a key
 * holds the words for the whole category.
 */
const NAME_PREFIXES_BY_CATEGORY = {
  fruit: 'Apples, raw; Bananas, raw; Strawberries; Blueberries; Grapes; Watermelon; Peaches; Pears; Pineapple, raw',
  'citrus fruit': 'Oranges; Tangerines; Grapefruit',
  'vegetables veggies veg':
    'Broccoli; Carrots; Spinach; Tomatoes; Green beans; Cauliflower; Zucchini; Cucumber; Onions',
  'salad greens': 'Cos or romaine lettuce; Green leaf lettuce; Iceberg lettuce; Arugula',
  'meat poultry': 'Chicken breast, skinless; Chicken thigh; Turkey breast; Ground turkey; Chicken nuggets',
  meat: 'Ground beef; Beef top sirloin; Beef rib eye steak; Pork tenderloin; Pork top loin chops; Ground pork; Ham, sliced',
  'meat ribs': 'Pork spareribs; Pork backribs',
  seafood: 'Salmon; Tuna; Cod; Tilapia',
  'seafood shellfish': 'Shrimp, cooked; Crab; Mussel; Scallop; Lobster',
  dairy:
    'Whole milk; Milk, 2% milkfat; Greek yogurt, plain; Cheddar cheese; Mozzarella cheese; Cottage cheese; Parmesan cheese; Heavy whipping cream',
  grains: 'White rice; Brown rice; Quinoa; Oats',
  legumes: 'Black beans; Kidney beans; Baked beans; Chickpeas; Lentils',
  oil: 'Olive oil; Coconut oil',
  'vegetable cooking oil': 'Sunflower oil; Canola oil',
  nuts: 'Almonds; Walnuts, english; Cashew nuts; Peanuts; Mixed nuts; Pistachio nuts',
  seeds: 'Chia seeds; Flaxseed; Sunflower seed kernels; Pumpkin and squash seed kernels; Sesame seeds',
  bread: 'White bread; Whole-wheat bread; Multi-grain bread',
  cereal: "Granola; Kellogg's Corn Flakes; General Mills, Cheerios",
  sandwich: 'Chicken fillet sandwich; Grilled chicken filet sandwich; Roast beef sandwich; Submarine sandwich',
  soup: 'Chunky chicken noodle soup; Tomato soup; Cream of mushroom soup; Chunky vegetable soup; Minestrone soup',
  sauce: 'Pasta sauce; Soy sauce made from soy and wheat (shoyu); Barbecue sauce; Tomato sauce; Ketchup',
  dressing: 'Ranch dressing; Italian dressing; Caesar dressing',
  dessert: 'Chocolate cake; Cheesecake store-bought; Apple pie; Vanilla ice cream; Chocolate chip cookies; Brownies',
  snack: 'Potato chips, plain, salted; Tortilla chips, plain; Granola bars; Popcorn, air-popped; Pretzels, hard',
  drink: 'Orange juice; Apple juice; Coffee, brewed; Black tea, brewed; Green tea, brewed',
  'candy sweets': 'Milk chocolate; Dark chocolate; Gumdrops; Jellybeans',
  spread: 'Margarine; Jams and preserves; Chocolate-flavored hazelnut spread',
  bun: 'Hamburger or hotdog rolls',
  herbs: 'Basil; Parsley; Oregano; Thyme',
  alcohol: 'Beer; Red wine; White wine',
  cocktail: 'Daiquiri; Pina colada; Whiskey sour',
};

export const EVERYDAY_FOODS = Object.entries(NAME_PREFIXES_BY_CATEGORY).flatMap(([category, prefixes]) =>
  prefixes.split('; ').map((namePrefix, index) => ({
    namePrefix,
    categoryTerms: listFoodTerms(category),
    popularityBonus: Math.max(90, 150 - 15 * index),
  })),
);

export function findEverydayFood(name: string) {
  return EVERYDAY_FOODS.find(({ namePrefix }) => `${name},`.startsWith(`${namePrefix},`));
}
