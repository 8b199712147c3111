const { execFileSync } = require('node:child_process');
const { device } = require('./support/device');
const { launch } = require('./support/launch');

expect.extend(require('@testing-library/react-native/matchers'));

const CROPMARK_INK = '#16181d';
const COMPANY_GREEN = '#14594a';

let company;
let app;

beforeAll(() => {
  const script = require.resolve('./support/makeCompany.ts');
  const printed = execFileSync(process.execPath, ['--import', 'tsx', script], { encoding: 'utf8' });
  company = JSON.parse(printed.trim().split('\n').at(-1));
});

beforeEach(async () => {
  device.disk.clear();
  device.keychain.clear();
  app = await launch(company.ports);
});

afterEach(() => app.quit());

const sees = text => app.screen.findAllByText(text);
const onDisk = () => [...device.disk.values()].join('\n');

async function signIn({ email }) {
  await app.type('Email', email);
  await app.type('Password', company.password);
  await app.press('Sign in');
  await sees('Recent orders');
}

test('an orderer goes from Sign in to the cart and orders, in the company’s colours', async () => {
  expect(await app.button('Sign in')).toHaveStyle({ backgroundColor: CROPMARK_INK });
  await signIn(company.colleague);
  await sees('$1,000.00');

  await app.press(/^Catalog/);
  await app.press(/^Spring poster/);
  await app.type('Quantity', '3');
  expect(await app.button(/^Add to cart/)).toHaveStyle({ backgroundColor: COMPANY_GREEN });
  await app.press('Add to cart · $30.00');

  await app.press(/^Orders/);
  await sees('Order 1002');
  const scrollers = app.screen.root.findAll(({ type }) => type === 'RCTScrollView');
  expect(new Set(scrollers.map(({ props }) => props.nestedScrollEnabled))).toEqual(new Set([true]));

  await app.press('Cart, 1');
  expect(await app.button('Submit · $30.00')).toBeEnabled();
});

test('the token is in the keychain alone, and signing out leaves nothing behind', async () => {
  await signIn(company.manager);
  await app.press('Approvals, 2');
  await app.press(/1001/);
  expect(await app.button(/^Approve\b/)).toBeEnabled();

  const [saved] = device.keychain.values();
  const { refreshToken, accessToken } = JSON.parse(saved.password).stsTokenManager;
  expect(saved.accessible).toMatch(/ThisDeviceOnly$/);
  await app.waitFor(() => expect(onDisk()).toContain('Maya Rep'));
  expect(onDisk()).not.toContain(refreshToken);
  expect(onDisk()).not.toContain(accessToken);

  await app.press('Account');
  await app.press('Sign out');
  await app.waitFor(() => expect([...device.disk, ...device.keychain]).toEqual([]));
  expect(await app.button('Sign in')).toHaveStyle({ backgroundColor: CROPMARK_INK });
});

test('a cold start with no network opens signed in and branded, with Submit disabled', async () => {
  await signIn(company.rep);
  await app.waitFor(() => {
    for (const kept of ['visibleToRoles', 'pendingApproval', 'budgetAmount', 'addressLines']) {
      expect(onDisk()).toContain(kept);
    }
  });
  await app.quit();

  app = await launch(company.ports, { connected: false });
  await sees('Offline');
  await sees(/^Last updated/);
  await app.press(/^Orders/);
  await sees('Order 1001');

  await app.press(/^Catalog/);
  await app.press(/^Spring poster/);
  await app.press(/^Add to cart/);
  await app.press('Cart, 1');
  const submit = await app.button('Submit · $10.00');
  expect(submit).toBeDisabled();
  expect(submit).toHaveStyle({ backgroundColor: COMPANY_GREEN });
});
