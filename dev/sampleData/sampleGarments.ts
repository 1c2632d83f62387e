import type { ItemAttributes } from '../../src/features/wardrobe/types';
import camelCoat from './garments/camel-coat.jpg';
import chelseaBoots from './garments/chelsea-boots.jpg';
import coralTee from './garments/coral-tee.jpg';
import creamKnit from './garments/cream-knit.jpg';
import forestSweater from './garments/forest-sweater.jpg';
import indigoJeans from './garments/indigo-jeans.jpg';
import linenDress from './garments/linen-dress.jpg';
import navyCoat from './garments/navy-coat.jpg';
import oxfordShirt from './garments/oxford-shirt.jpg';
import pleatedSkirt from './garments/pleated-skirt.jpg';
import sandChinos from './garments/sand-chinos.jpg';
import whiteSneakers from './garments/white-sneakers.jpg';
import whiteTee from './garments/white-tee.jpg';

type SampleGarment = Omit<ItemAttributes, 'notes'> & { image: { uri: string } };

// prettier-ignore
export const SAMPLE_GARMENTS: SampleGarment[] = [
  { image: camelCoat, name: 'Camel coat', type: 'outer', color: 'brown', warmth: 4, formality: 'smart', seasons: ['autumn', 'winter'] },
  { image: oxfordShirt, name: 'Oxford shirt', type: 'top', color: 'blue', warmth: 2, formality: 'smart', seasons: ['all-season'] },
  { image: indigoJeans, name: 'Indigo jeans', type: 'bottom', color: 'navy', warmth: 3, formality: 'casual', seasons: ['all-season'] },
  { image: creamKnit, name: 'Cream knit', type: 'top', color: 'beige', warmth: 4, formality: 'smart', seasons: ['autumn', 'winter'] },
  { image: pleatedSkirt, name: 'Pleated skirt', type: 'bottom', color: 'purple', warmth: 3, formality: 'smart', seasons: ['spring', 'autumn', 'winter'] },
  { image: chelseaBoots, name: 'Chelsea boots', type: 'shoes', color: 'brown', warmth: 4, formality: 'smart', seasons: ['spring', 'autumn', 'winter'] },
  { image: linenDress, name: 'Linen dress', type: 'dress', color: 'yellow', warmth: 1, formality: 'casual', seasons: ['summer'] },
  { image: forestSweater, name: 'Forest sweater', type: 'top', color: 'green', warmth: 4, formality: 'smart', seasons: ['autumn', 'winter'] },
  { image: whiteSneakers, name: 'White sneakers', type: 'shoes', color: 'white', warmth: 2, formality: 'casual', seasons: ['all-season'] },
  { image: navyCoat, name: 'Navy coat', type: 'outer', color: 'navy', warmth: 4, formality: 'smart', seasons: ['spring', 'winter'] },
  { image: coralTee, name: 'Coral tee', type: 'top', color: 'orange', warmth: 1, formality: 'casual', seasons: ['spring', 'summer'] },
  { image: sandChinos, name: 'Sand chinos', type: 'bottom', color: 'beige', warmth: 2, formality: 'smart', seasons: ['all-season'] },
  { image: whiteTee, name: 'White tee', type: 'top', color: 'white', warmth: 1, formality: 'casual', seasons: ['spring', 'summer'] },
];
