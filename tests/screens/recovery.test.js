import { phone } from "../support/process";
import { launch, onNewPhones } from "../support/screens";
import { caseFile, seedPhone, storedData } from "../support/services";

onNewPhones();

beforeEach(() => seedPhone(caseFile("good-reference.json")));

test("a database that cannot be read gets an error screen, and Retry opens it", async () => {
  phone.onSql = () => {
    throw new Error("unable to open database file");
  };
  const app = await launch();
  expect(app.shows("Your data could not be opened")).toBe(true);
  phone.onSql = null;
  await app.tap("Retry");
  expect(app.names()).toHaveLength(3);
});

test("a database from a newer version is left alone", async () => {
  phone.database.exec("PRAGMA user_version = 999");
  const before = storedData();
  const app = await launch();
  await app.tap("Retry");
  expect([app.shows(/from a newer version/), storedData()]).toEqual([true, before]);
});

test("the app opens with its photos and settings missing", async () => {
  phone.disk.remove("photos", phone.disk.list("photos")[0]);
  phone.asyncStorage.clear();
  const app = await launch();
  await app.open("Hall alcove");
  expect(app.textsOf("measurement-row")).toHaveLength(3);
});

test("a render error shows the recovery screen, and Retry returns to the list", async () => {
  const app = await launch();
  const conversion = jest
    .spyOn(require("@/rules/conversion"), "showMeasurement")
    .mockImplementation(() => {
      throw new Error("Broken");
    });
  await app.open("Hall alcove");
  expect([app.shows("Something went wrong"), global.takeComplaints().join()]).toEqual([
    true,
    expect.stringContaining("Broken"),
  ]);
  conversion.mockRestore();
  await app.tap("Retry");
  expect(app.names()).toHaveLength(3);
});
