import type { Money } from '@pontiva/domain/money';
import { lowerArch, upperArch } from '@pontiva/domain/teeth';
import type { PricingUnit } from '@pontiva/domain/vocabulary';

/** `stay` is the usual time in the stage, in working days. */
export const demoStages = {
  Model: { technician: 'Marco Ferri', stay: 0.3 },
  Design: { technician: 'Tom Keller', stay: 0.7 },
  Milling: { technician: 'Daria Volkova', stay: 0.4 },
  Sintering: { technician: 'Daria Volkova', stay: 0.6 },
  Ceramic: { technician: 'Lena Sato', stay: 2.2 },
  'Tooth set-up': { technician: 'Samuel Okafor', stay: 0.9 },
  Glaze: { technician: 'Priya Nair', stay: 0.45 },
  'Quality check': { technician: 'Samuel Okafor', stay: 0.15 },
};
export type StageName = keyof typeof demoStages;

const routes = {
  layered: ['Model', 'Design', 'Milling', 'Sintering', 'Ceramic', 'Glaze', 'Quality check'],
  monolithic: ['Model', 'Design', 'Milling', 'Sintering', 'Glaze', 'Quality check'],
  veneered: ['Model', 'Design', 'Milling', 'Ceramic', 'Glaze', 'Quality check'],
  stained: ['Model', 'Design', 'Milling', 'Glaze', 'Quality check'],
  milled: ['Design', 'Milling', 'Quality check'],
  removable: ['Model', 'Tooth set-up', 'Quality check'],
  formed: ['Model', 'Quality check'],
} satisfies Record<string, StageName[]>;

interface Site {
  pricedPer: PricingUnit;
  usualTeeth: number[][];
  shaded: boolean;
}

const onTeeth = (...usualTeeth: number[][]): Site => ({
  pricedPer: 'tooth',
  usualTeeth,
  shaded: true,
});

const sites = {
  back: onTeeth([36], [14, 15], [46], [26, 27], [16], [45, 46], [25], [36, 37]),
  front: onTeeth([11, 21], [21], [12, 11, 21, 22], [11], [22, 23]),
  smile: onTeeth([11, 21], [12, 11, 21, 22], [13, 12, 11, 21, 22, 23]),
  span: onTeeth([44, 45, 46], [24, 25, 26], [35, 36, 37], [13, 14, 15, 16]),
  denture: { pricedPer: 'arch', usualTeeth: [upperArch, lowerArch], shaded: true },
  splint: { pricedPer: 'arch', usualTeeth: [upperArch, lowerArch], shaded: false },
  none: { pricedPer: 'item', usualTeeth: [[]], shaded: false },
} satisfies Record<string, Site>;

interface DemoService {
  price: Money;
  leadDays: number;
  route: StageName[];
  site: Site;
  material: string;
}

const service = (
  price: Money,
  leadDays: number,
  route: keyof typeof routes,
  site: keyof typeof sites,
  material: string,
): DemoService => ({ price, leadDays, route: routes[route], site: sites[site], material });

/** The commonest first. */
export const demoServices = {
  'Layered zirconia crown': service('215.00', 9, 'layered', 'front', 'Zirconia disc'),
  'Zirconia crown': service('165.00', 7, 'monolithic', 'back', 'Zirconia disc'),
  Bridge: service('190.00', 10, 'layered', 'span', 'Zirconia disc'),
  'Implant crown': service('345.00', 10, 'layered', 'back', 'Titanium base'),
  Veneer: service('235.00', 9, 'veneered', 'smile', 'Lithium disilicate block'),
  'Lithium disilicate crown': service('195.00', 7, 'stained', 'back', 'Lithium disilicate block'),
  'Metal-ceramic crown': service('175.00', 9, 'veneered', 'back', 'Cobalt-chrome alloy'),
  'Complete denture': service('520.00', 12, 'removable', 'denture', 'Denture acrylic'),
  'Night guard': service('125.00', 5, 'milled', 'splint', 'PMMA disc'),
  'Partial denture': service('410.00', 10, 'removable', 'denture', 'Denture acrylic'),
  'Inlay or onlay': service('160.00', 7, 'stained', 'back', 'Lithium disilicate block'),
  'Custom abutment': service('210.00', 7, 'milled', 'back', 'Titanium base'),
  'Temporary crown': service('48.00', 3, 'milled', 'front', 'PMMA disc'),
  'Clear retainer': service('72.00', 4, 'formed', 'splint', 'Thermoforming sheet'),
  'Denture repair': service('85.00', 2, 'removable', 'none', 'Denture acrylic'),
};
export type ServiceName = keyof typeof demoServices;

export const serviceNames = Object.keys(demoServices) as ServiceName[];
