import * as address from './address';
import * as alerts from './alerts';
import * as auth from './auth';
import * as blocked from './blocked';
import * as cart from './cart';
import * as common from './common';
import * as dates from './dates';
import * as errors from './errors';
import * as hours from './hours';
import * as inventory from './inventory';
import * as item from './item';
import * as list from './list';
import * as messages from './messages';
import * as move from './move';
import * as orders from './orders';
import * as owner from './owner';
import * as priceList from './priceList';
import * as prices from './prices';
import * as profile from './profile';
import * as reviews from './reviews';
import * as search from './search';
import * as settings from './settings';
import * as setup from './setup';
import * as share from './share';
import * as starter from './starter';
import * as store from './store';
import * as stores from './stores';
import * as tabs from './tabs';
import * as validation from './validation';

/** Each subject exports `en`, and `hi` with the same keys. */
export const RESOURCES = {
  address,
  alerts,
  auth,
  blocked,
  cart,
  common,
  dates,
  errors,
  hours,
  inventory,
  item,
  list,
  messages,
  move,
  orders,
  owner,
  priceList,
  prices,
  profile,
  reviews,
  search,
  settings,
  setup,
  share,
  starter,
  store,
  stores,
  tabs,
  validation,
};
