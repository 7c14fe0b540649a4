import type { Translation } from '../translation';
import { activity } from './activity';
import { admin } from './admin';
import { auth } from './auth';
import { common } from './common';
import { customers } from './customers';
import { dates } from './dates';
import { errors } from './errors';
import { imports } from './imports';
import { operations } from './operations';
import { outlets } from './outlets';
import { reports } from './reports';
import { stock } from './stock';
import { sync } from './sync';
import { validation } from './validation';

export const ms: Translation = {
  activity,
  admin,
  auth,
  common,
  customers,
  dates,
  errors,
  imports,
  operations,
  outlets,
  reports,
  stock,
  sync,
  validation,
};
