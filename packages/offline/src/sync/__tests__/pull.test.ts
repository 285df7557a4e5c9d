import { expect, it, onTestFinished } from "vitest";

import { FakeServer, REP_PASSWORD, TestTablet, aLine, anOrder, faults } from "../../../testing";
import { details, inTheField } from "../../__tests__/field";

const count = (tablet, table) => tablet.disk.rows(`SELECT count(*) AS n FROM ${table}`)[0].n;
const laterPage = ({ query }) => query?.page !== undefined;

async function beforeFirstSync(products, pageSize) {
  const server = new FakeServer();
  server.pageSize = pageSize;
  const added = Array.from({ length: products }, () => server.office.addProduct());
  const { email } = server.office.addRep();
  const tablet = new TestTablet(server.transport, { email, password: REP_PASSWORD });
  onTestFinished(() => tablet.close());
  await tablet.signIn();
  return { server, tablet, network: tablet.network, products: added };
}

it("a first sync of 100,000 products is cut off: it resumes from its last page", async () => {
  const { tablet, network } = await beforeFirstSync(100_000, 2000);
  let mostPagesAhead = 0;
  network.inject((pass) => {
    const stored = Math.ceil(count(tablet, "products") / 2000);
    mostPagesAhead = Math.max(mostPagesAhead, network.requests.length - stored);
    network.offline = network.requests.length === 30;
    return pass();
  });
  await tablet.sync();
  expect(tablet.engine.sync.status).toMatchObject({ ready: false, connection: "offline" });
  // Memory is bounded: the page being stored, and the one on its way.
  expect(mostPagesAhead).toBe(2);

  await tablet.restart();
  network.heal();
  network.requests.length = 0;
  await tablet.sync();
  // The pages that were left, and then what has changed since the pull began.
  expect(network.requests).toHaveLength(51 - 30 + 1);
  expect([count(tablet, "products"), tablet.engine.sync.status.ready]).toEqual([100_000, true]);
});

it("lets the rep work once the catalogue and customers are in, while history arrives", async () => {
  const { server, tablet, network, products } = await beforeFirstSync(1, 6);
  const customerId = server.office.addCustomer().id;
  for (let past = 0; past < 10; past++) {
    server.office.addPastOrder(anOrder({ customerId, lines: [aLine(products[0])] }));
  }
  network.inject(faults.hang, laterPage);
  await tablet.sync();
  await tablet.restart();
  expect(tablet.engine.sync.status).toMatchObject({ ready: true, lastSyncAt: null });
});

it("starts over, and misses no deletion, when the server refuses its page token", async () => {
  const { server, tablet, network, products } = await beforeFirstSync(10, 6);
  network.inject(faults.apiError(400, "invalid_request"), laterPage, 1);
  await tablet.sync();
  server.office.deleteProduct(products[0].id);
  await tablet.sync();
  expect(count(tablet, "products")).toBe(9);
});

it("Send is pressed during a large pull: both commit, and Send does not wait for its end", async () => {
  const { tablet, server, office, network, sendOrder, statusOf } = await inTheField();
  server.pageSize = 10;
  for (let added = 0; added < 100; added++) office.addProduct();
  const page = network.hold(laterPage);
  const round = tablet.sync();
  await page.reached;

  const id = await sendOrder();
  expect(await statusOf(id)).toBe("queued");
  void tablet.sync();
  page.release();
  await round;

  const paths = network.requests.map(({ path }) => path);
  expect(paths.indexOf("/orders")).toBeLessThan(6);
  expect([await statusOf(id), count(tablet, "products")]).toEqual(["sent", 103]);
});

it("misses nothing that head office changes between two pages", async () => {
  const { server, tablet, network, products } = await beforeFirstSync(10, 6);
  const page = network.hold(laterPage);
  const round = tablet.sync();
  await page.reached;
  server.office.deleteProduct(products[0].id);
  page.release();
  await round;
  await tablet.sync();
  expect(count(tablet, "products")).toBe(9);
});

it("makes one request, and tells no screen, when nothing is new", async () => {
  const { tablet, engine, network } = await inTheField();
  const heard = [];
  engine.subscribe((topics) => heard.push(topics));
  await tablet.sync();
  expect(network.requests.slice(1)).toMatchObject([{ query: { since: expect.any(String) } }]);
  expect(heard).toEqual([]);
});

it("never removes a draft, a waiting order, or the customers and products that they name", async () => {
  const { tablet, engine, office, network, customers, products, statusOf } = await inTheField();
  const draft = await tablet.draft(customers[0].id, [products[0]]);
  const id = await tablet.send(customers[1].id, [products[1]]);
  for (const customer of customers) office.deleteCustomer(customer.id);
  for (const product of products) office.deleteProduct(product.id);
  network.inject(faults.hang, "/orders");
  await tablet.sync();

  expect([await engine.drafts.find(draft.id), await statusOf(id)]).toEqual([draft, "queued"]);
  const found = await Promise.all(customers.map(({ id }) => engine.customers.find(id)));
  expect(found).toMatchObject([{ listed: false }, { listed: false }, null]);
  expect(tablet.disk.rows("SELECT id, gone FROM products ORDER BY rowid")).toEqual(
    products.slice(0, 2).map(({ id }) => ({ id, gone: 1 })),
  );
});

it("brings a customer's history when it moves in, and drops it when it moves away", async () => {
  const { tablet, engine, office, product } = await inTheField();
  const south = office.addTerritory("South");
  const { id } = office.addCustomer({ territoryId: south.id });
  const order = office.addPastOrder(anOrder({ customerId: id, lines: [aLine(product)] }));
  await tablet.sync();
  expect(await engine.customers.find(id)).toBeNull();

  office.updateCustomer(id, { territoryId: office.territory.id });
  await tablet.sync();
  expect(await engine.orders.recent(id, 5)).toMatchObject([{ id: order.id }]);

  office.updateCustomer(id, { territoryId: south.id });
  await tablet.sync();
  expect([await engine.customers.find(id), await engine.orders.find(order.id)]).toEqual([
    null,
    null,
  ]);
});

it("sends at once an order whose new customer the last page shows to have arrived", async () => {
  const { tablet, engine, network, sendOrder, statusOf } = await inTheField();
  const created = await engine.customers.create(details("C900"));
  const id = await sendOrder(created);
  network.inject(faults.loseReply, "/customers");
  await tablet.sync();
  expect(await statusOf(id)).toBe("sent");
});
