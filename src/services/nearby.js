import { currentFix } from "@/device/location";
import { withDatabase } from "@/repositories/database";
import { selectPlaces } from "@/repositories/items";
import { placesAround } from "@/rules/distance";

export async function findNearby({ mayAsk }) {
  const [fix, places] = await Promise.all([currentFix({ mayAsk }), withDatabase(selectPlaces)]);
  return placesAround(fix, places);
}
