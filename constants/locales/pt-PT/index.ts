import { about } from './about';
import { account } from './account';
import { common } from './common';
import { exercises } from './exercises';
import { figure } from './figure';
import { health } from './health';
import { library } from './library';
import { plan } from './plan';
import { player } from './player';
import { preview } from './preview';
import { progress } from './progress';
import { questionnaire } from './questionnaire';
import { reminders } from './reminders';
import { settings } from './settings';
import { summary } from './summary';
import { today } from './today';
import { widget } from './widget';

export const ptPT = {
  about,
  account,
  common,
  exercises,
  figure,
  health,
  library,
  plan,
  player,
  preview,
  progress,
  questionnaire,
  reminders,
  settings,
  summary,
  today,
  widget,
};
