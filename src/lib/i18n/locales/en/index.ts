import { auth } from './auth';
import { camera } from './camera';
import { common } from './common';
import { design } from './design';
import { errors } from './errors';
import { history } from './history';
import { inspections } from './inspections';
import { listings } from './listings';
import { reports } from './reports';
import { retakes } from './retakes';
import { review } from './review';
import { rooms } from './rooms';
import { settings } from './settings';
import { status } from './status';
import { team } from './team';
import { uploads } from './uploads';

export const en = {
  auth,
  camera,
  common,
  design,
  errors,
  history,
  inspections,
  listings,
  reports,
  retakes,
  review,
  rooms,
  settings,
  status,
  team,
  uploads,
};
