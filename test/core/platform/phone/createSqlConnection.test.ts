import { createSqlConnection } from "../../../../src/core/platform/phone/createSqlConnection";

function createTarget(name) {
  return {
    execute: async (sql, parameters) => ({ rows: [{ name, sql, parameters }] }),
  };
}

function createDatabase() {
  return {
    ...createTarget("database"),
    transaction: (work) => work(createTarget("transaction")),
  };
}

test("binds parameters and returns the rows", async () => {
  const rows = await createSqlConnection(createDatabase).execute("SELECT ?", [
    "O'Brien",
  ]);
  expect(rows).toEqual([
    { name: "database", sql: "SELECT ?", parameters: ["O'Brien"] },
  ]);
});

test("runs the statements of a transaction inside it", async () => {
  let rows;
  await createSqlConnection(createDatabase).runTransaction(async (executor) => {
    rows = await executor.execute("SELECT 1");
  });
  expect(rows).toMatchObject([{ name: "transaction" }]);
});

test("propagates the failure of a transaction", async () => {
  const result = createSqlConnection(createDatabase).runTransaction(() =>
    Promise.reject(new Error("disk full")),
  );
  await expect(result).rejects.toThrow("disk full");
});

test("retries a failed open, then reuses the database", async () => {
  const openDatabase = jest.fn(createDatabase).mockImplementationOnce(() => {
    throw new Error("cannot open");
  });
  const connection = createSqlConnection(openDatabase);
  await expect(connection.execute("SELECT 1")).rejects.toThrow("cannot open");
  await connection.execute("SELECT 1");
  await connection.execute("SELECT 1");
  expect(openDatabase).toHaveBeenCalledTimes(2);
});
