import { type Customer, money } from "@sales-crm/domain";

import type { Office } from "../head-office";
import { type Action, type World, aCode, chosen } from "./world";

type OfficeAction = Action<[office: Office, world: World, pick: number]>;

const territoryId = (world: World, pick: number): string => chosen(world.territories, pick)!.id;

const withCustomer = (
  weight: number,
  run: (office: Office, customer: Customer, world: World, pick: number) => unknown,
): OfficeAction => ({
  weight,
  async run(office, world, pick) {
    const customer = chosen(await office.customersIn(territoryId(world, pick)), pick >> 1);
    if (customer) await run(office, customer, world, pick);
  },
});

const withProduct = (
  weight: number,
  run: (office: Office, productId: string, world: World, pick: number) => unknown,
): OfficeAction => ({
  weight,
  async run(office, world, pick) {
    const product = chosen(world.products, pick);
    if (product) await run(office, product.id, world, pick);
  },
});

export const officeActions = {
  changePrice: withProduct(2, (office, id, _, pick) =>
    office.updateProduct(id, { casePrice: money(pick), name: `At ${pick}` }),
  ),
  withdrawOrRelist: withProduct(2, (office, id, _, pick) =>
    office.updateProduct(id, { active: pick % 5 === 0 }),
  ),
  deleteProduct: withProduct(1, (office, id, world) => {
    world.products = world.products.filter((product) => product.id !== id);
    return office.deleteProduct(id);
  }),
  addProduct: {
    weight: 1,
    run: async (office, world) => (world.products = [...world.products, await office.addProduct()]),
  },
  addCustomer: {
    weight: 2,
    run: (office, world, pick) =>
      office.addCustomer({ code: aCode(world, pick >> 1), territoryId: territoryId(world, pick) }),
  },
  editCustomer: withCustomer(2, (office, { id }, _, pick) =>
    office.updateCustomer(id, { town: `Town ${pick}` }),
  ),
  moveCustomer: withCustomer(2, (office, { id }, world, pick) =>
    office.updateCustomer(id, { territoryId: territoryId(world, pick + 1) }),
  ),
  deleteCustomer: withCustomer(1, (office, { id }) => office.deleteCustomer(id)),
  moveRep: {
    weight: 1,
    run: (office, world, pick) =>
      office.updateRep(chosen(world.reps, pick >> 1)!.user.id, {
        territoryId: territoryId(world, pick),
      }),
  },
  acceptOrder: {
    weight: 2,
    async run(office, world, pick) {
      const orders = await office.ordersOf(chosen(world.reps, pick)!.user.id);
      const order = orders.find(({ status }) => status === "sent");
      if (order) await office.acceptOrder(order.id);
    },
  },
  expireToken: {
    weight: 1,
    run(_, { server, reps }, pick) {
      const { token } = chosen(reps, pick)!.tablet.session;
      return server.transport({ method: "POST", path: "/auth/logout", token, body: {} });
    },
  },
  backUp: { weight: 1, run: (_, world) => backUp(world) },
  restore: { weight: 2, run: (_, world) => world.restoreBackup?.() },
} satisfies Record<string, OfficeAction>;

export function backUp(world: World): void {
  const { products } = world;
  const restore = world.server.backUp?.();
  if (!restore) return;
  world.restoreBackup = () => {
    restore();
    Object.assign(world, { products, restored: true });
  };
}
