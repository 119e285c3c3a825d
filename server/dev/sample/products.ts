import { shelves } from './shelves';

export interface Product {
  id: string;
  name: string;
  size: string;
  /** The usual price. */
  pence: number;
  brand?: string;
  /** Every store sells it. */
  staple: boolean;
  barcode?: string;
}

/** In-store barcodes, under which the app's bundled file has nutrition facts. */
const barcodes: Record<string, string> = {
  'Rolled Porridge Oats': '2000000000015',
  'Hazelnut Chocolate Spread': '2000000000022',
  'Greek Style Yogurt': '2000000000039',
  'Baked Beans': '2000000000046',
  'Mature Cheddar': '2000000000053',
  'Smooth Orange Juice': '2000000000060',
  'Crunchy Peanut Butter': '2000000000077',
  'Milk Chocolate': '2000000000084',
  Spaghetti: '2000000000091',
  'Salted Butter': '2000000000107',
  'Semi-Skimmed Milk': '2000000000114',
  'Corn Flakes': '2000000000121',
};

function readProduct(line: string): Product {
  const [marked = '', size = '', pence, brand] = line.split('|').map((cell) => cell.trim());
  const name = marked.replace('*', '');
  return {
    id: `${name} ${size}`,
    name,
    size,
    pence: Number(pence),
    brand,
    staple: name !== marked,
    barcode: barcodes[name],
  };
}

/** Each fills one page of a flyer. */
export const departments = Object.entries(shelves).map(([title, table]) => ({
  title,
  products: table.trim().split('\n').map(readProduct),
}));

export const products = departments.flatMap((department) => department.products);
