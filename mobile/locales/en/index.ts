import { account } from './account';
import { common } from './common';
import { contact } from './contact';
import { contributions } from './contributions';
import { map } from './map';
import { moderation } from './moderation';
import { planner } from './planner';
import { ride } from './ride';

export const englishTexts = {
  account,
  common,
  contact,
  contributions,
  map,
  moderation,
  planner,
  ride,
};
