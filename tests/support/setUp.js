import { format } from "node:util";

// From the drag library under Jest, whose views have no native tags.
const NOT_OURS =
  /^\[Reanimated\] (Dependencies should only be used|animatedRef is not initialized)/;

// Anything else printed as an error or a warning fails its test.
let complaints = [];

beforeEach(() => {
  complaints = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      if (!NOT_OURS.test(words[0])) complaints.push(format(...words));
    });
  }
});

afterEach(() => {
  if (complaints.length > 0) throw new Error(`The test printed:\n${complaints.join("\n")}`);
});

/** For a test that provokes complaints on purpose. */
global.takeComplaints = () => complaints.splice(0);
