import { getElements, getField, getText, pressButton, selectTab } from '../support/actions';
import { createPhoneNumber } from '../support/backend';
import { blockFunction } from '../support/network';

/**
 * Returns the scenarios by user. Each is [name, path, steps]; a path of null continues from the
 * previous scenario's state.
 */
export function defineScenarios({
  page,
  t,
  backend,
  content,
  data: { store, emptyStore, parentAddress, orders },
}) {
  const press = (key, values) => pressButton(page, t(key, values));
  const pressContaining = (text) => page.getByRole('button', { name: text }).first().click();
  const fill = (key, text) => getField(page, t(key)).fill(text);
  const waitForText = (key, values) => getText(page, t(key, values)).first().waitFor();
  const toggle = (key) => page.getByRole('switch', { name: t(key) }).click();
  const submitField = (fieldKey, text, buttonKey) =>
    fill(fieldKey, text).then(() => press(buttonKey));

  async function reloadWithFailingFunction(name) {
    const unblock = await blockFunction(page, name);
    await page.reload();
    await waitForText('common.loadFailed');
    await unblock();
  }

  async function addToCart(itemName) {
    await fill('store.search', itemName);
    await getElements(page, 'item-row').nth(1).waitFor({ state: 'detached' });
    await getElements(page, 'item-row', `₹${store.items[itemName].price / 100}`)
      .getByRole('button')
      .click();
  }

  async function changeCartedItems() {
    await backend.updateItem(store.items.Potato, { price: 6000 });
    await backend.updateItem(store.items.Tomato, { inStock: false });
    await waitForText('move.title');
  }

  return {
    signedOut: [
      ['welcome', '/'],
      ['phone', '/phone'],
      ['phone-invalid', null, () => submitField('auth.phoneLabel', '12345', 'auth.sendCode')],
      [
        'code',
        null,
        () =>
          submitField('auth.phoneLabel', createPhoneNumber(), 'auth.sendCode').then(() =>
            waitForText('auth.codeTitle'),
          ),
      ],
      [
        'code-wrong',
        null,
        () =>
          fill('auth.codeLabel', '000000').then(() =>
            waitForText('errors.codes.wrong_code', { count: 4 }),
          ),
      ],
      ['not-found', '/no/such/page'],
    ],
    newUser: [
      ['customer-setup-name', '/customer-setup'],
      [
        'customer-setup-location',
        null,
        () => submitField('profile.name', content.customerName, 'common.continue'),
      ],
      ['customer-setup-address', null, () => press('setup.useLocation')],
      ['store-setup-invalid', '/store-setup', () => press('common.continue')],
      [
        'store-setup-details',
        null,
        () =>
          fill('settings.storeName', content.storeNames[0]).then(() =>
            page.getByRole('radio').nth(1).click(),
          ),
      ],
      ['store-setup-location', null, () => press('common.continue')],
      [
        'store-setup-address-invalid',
        null,
        () => press('setup.setPinByHand').then(() => press('setup.finishOwner')),
      ],
    ],
    customer: [
      ['stores', '/stores'],
      ['sort', null, () => pressContaining(t('stores.sortTitle'))],
      ['search', '/stores', () => fill('stores.search', content.itemQuery)],
      ['search-empty', null, () => fill('stores.search', content.missingQuery)],
      [
        'store-search',
        `/store/${store.id}`,
        () => addToCart('Potato').then(() => addToCart('Tomato')),
      ],
      ['store', null, () => press('common.clearSearch')],
      [
        'photo',
        null,
        () =>
          fill('store.search', 'apple').then(() =>
            getElements(page, 'item-row', '₹180').getByRole('button').first().click(),
          ),
      ],
      ['store-empty', `/s/${emptyStore.shareSlug}`],
      ['store-missing', '/store/missing'],
      ['reviews', `/reviews/${store.id}`],
      ['reviews-empty', `/reviews/${emptyStore.id}`],
      ['cart', '/cart'],
      ['cart-confirm', null, () => press('cart.tapToConfirm')],
      ['cart-conflicts', '/cart', changeCartedItems],
      ['orders', '/orders'],
      ['order-unanswered', `/order/${orders.received.id}`],
      ['order-accepted', `/order/${orders.accepted.id}`],
      ['order-failed', `/order/${orders.failed.id}`],
      ['order-error', '/order/missing'],
      ['order-delivered', `/order/${orders.delivered.id}`],
      [
        'review',
        null,
        () => press('reviews.rate').then(() => page.getByRole('radio').nth(3).click()),
      ],
      ['order-rejected', `/order/${orders.rejected.id}`],
      ['other-stores', null, () => press('move.title')],
      ['other-stores-error', null, () => reloadWithFailingFunction('compareStores')],
      ['list-empty', '/shopping-list'],
      [
        'list-stores',
        null,
        () => submitField('list.label', content.shoppingList, 'list.findStores'),
      ],
      ['list-matches', null, () => pressContaining(t('list.chooseThisStore'))],
      ['list-change-match', null, () => pressContaining(t('common.change'))],
      ['addresses', '/addresses'],
      ['address', `/address?addressId=${parentAddress.id}`],
      ['profile', '/profile'],
      ['name', null, () => pressContaining(content.customerName)],
    ],
    remoteCustomer: [
      ['stores-empty', '/stores'],
      ['orders-empty', '/orders'],
      ['cart-empty', '/cart'],
      ['store-too-far', `/s/${store.shareSlug}`],
      [
        'list-no-stores',
        '/shopping-list',
        () => submitField('list.label', content.shoppingList, 'list.findStores'),
      ],
    ],
    owner: [
      ['owner-ringing', '/store-orders', () => getElements(page, 'new-order-alert').waitFor()],
      ['owner-received', null, () => press('owner.silence')],
      ['owner-accepted', null, () => selectTab(page, t('owner.tabs.accepted'))],
      ['owner-completed', null, () => selectTab(page, t('owner.tabs.completed'))],
      ['owner-order-received', `/store-order/${orders.received.id}`],
      ['reject', null, () => press('owner.reject')],
      [
        'order-line',
        `/store-order/${orders.received.id}`,
        () => pressContaining(t('owner.missing')),
      ],
      ['owner-order-accepted', `/store-order/${orders.accepted.id}`],
      ['order-tools', null, () => press('owner.moreOptions')],
      ['delivery-failure', null, () => press('orders.status.delivery_failed')],
      ['owner-order-error', '/store-order/missing'],
      ['inventory', '/inventory'],
      ['add-items', null, () => press('inventory.addItems')],
      ['item-invalid', '/item', () => press('item.save')],
      ['item', `/item?itemId=${store.items.Apple.id}`],
      ['item-loose', null, () => toggle('item.soldLoose')],
      [
        'prices',
        '/prices',
        () => getElements(page, 'price-row').getByRole('textbox').first().fill('12'),
      ],
      ['import', '/import'],
      [
        'import-preview',
        null,
        () => submitField('priceList.paste', content.priceList, 'priceList.readText'),
      ],
      [
        'import-columns',
        null,
        () =>
          press('priceList.changeColumns').then(() =>
            pressContaining(t('priceList.columns.price')),
          ),
      ],
      ['import-done', null, () => press('priceList.save', { count: 2 })],
      [
        'import-problem',
        '/import',
        () => submitField('priceList.paste', content.stockReport, 'priceList.readText'),
      ],
      ['settings', '/store-settings'],
      ['store-details', '/store-details'],
      ['hours', '/hours', () => toggle('hours.fixedTimes')],
      ['share', '/share'],
      ['blocked', '/blocked'],
      ['delete-account', '/profile', () => press('profile.deleteAccount')],
    ],
    newOwner: [
      ['owner-orders-empty', '/store-orders'],
      ['inventory-empty', '/inventory'],
      ['prices-empty', '/prices'],
      ['blocked-empty', '/blocked'],
      [
        'starter-list',
        '/starter-list',
        () => getElements(page, 'price-row').getByRole('textbox').first().fill('240'),
      ],
    ],
  };
}
