import { onTestFinished } from "vitest";

import { signedInTablet } from "../../testing";

/** A signed-in tablet that is closed after the test, with the looks at it that most tests take. */
export async function inTheField(options?: Parameters<typeof signedInTablet>[0]) {
  const field = await signedInTablet(options);
  const { tablet, server, customers, products } = field;
  onTestFinished(() => tablet.close());
  return {
    ...field,
    office: server.office,
    network: tablet.network,
    shop: customers[0],
    product: products[0],
    /** One case of the first product. */
    sendOrder: (customer = customers[0]) => tablet.send(customer.id, [products[0]]),
    statusOf: async (orderId) => (await tablet.engine.orders.find(orderId))?.status,
    outbox: () => tablet.engine.outbox.list(),
    receivedIds: () => server.list("orders").map(({ id }) => id),
    posts: (path) => tablet.network.requests.filter((request) => request.path === path),
  };
}

export const details = (code, name = `Shop ${code}`) => ({
  code,
  name,
  address1: "",
  town: "",
  postcode: "",
  phone: null,
  email: null,
});

export const about = (id) => (request) => request.body?.id === id;

/** A clock that moves a second each time it is read, so that no two events share a stamp. */
export function tickingClock() {
  let time = Date.now();
  return () => (time += 1000);
}
