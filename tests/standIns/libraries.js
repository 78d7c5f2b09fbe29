// The native libraries, behaving as their Swift and Kotlin sources do. Each is made for one process.
const coded = (code) => Object.assign(new Error(code), { code });

function imagePicker({ camera, disk }) {
  let wasAsked = false;
  const resultOf = (picture) =>
    picture
      ? { canceled: false, assets: [{ uri: disk.put("ImagePicker", picture) }] }
      : { canceled: true, assets: null };
  async function launch() {
    if (camera.error) throw coded(camera.error);
    await camera.whileOpen?.();
    return resultOf(camera.picture);
  }
  return {
    async requestCameraPermissionsAsync() {
      wasAsked = true;
      return camera.permission;
    },
    launchCameraAsync: () =>
      wasAsked ? launch() : Promise.reject(coded("ERR_MISSING_CAMERA_PERMISSION")),
    launchImageLibraryAsync: launch,
    getPendingResultAsync: async () => camera.pending && resultOf(camera.pending),
  };
}

// Pixels are the browser tests' business. Here a picture passes through and its options are noted.
const imageManipulator = (phone) => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri, bounds) => ({
      release() {},
      renderAsync: async () => ({
        release() {},
        async saveAsync(options) {
          phone.lastEncoding = { ...bounds, ...options };
          return { uri: phone.disk.put("ImageManipulator", phone.disk.readUri(uri)) };
        },
      }),
    }),
  },
});

const location = ({ location: world }) => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => world.permission,
  async requestForegroundPermissionsAsync() {
    world.asked++;
    world.permission = world.answerWhenAsked;
    return world.permission;
  },
  async getCurrentPositionAsync() {
    const coords = await world.fix;
    if (!coords) throw coded("ERR_CURRENT_LOCATION_IS_UNAVAILABLE");
    return { coords };
  },
});

const documentPicker = (phone) => ({
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (!phone.pickedFile) return { canceled: true, assets: null };
    const uri = copyToCacheDirectory
      ? phone.disk.put("DocumentPicker", phone.pickedFile)
      : phone.disk.putUri("content://downloads/document/1", phone.pickedFile);
    return { canceled: false, assets: [{ uri }] };
  },
});

const sharing = (phone, process) => ({
  async shareAsync(uri) {
    process.beforeWrite(`share ${uri}`);
    phone.shared.push({ name: uri.split("/").pop(), bytes: phone.disk.readUri(uri) });
  },
});

const asyncStorage = (phone, process) => ({
  getItem: async (key) => phone.asyncStorage.get(key) ?? null,
  async setItem(key, value) {
    process.beforeWrite(`setItem ${key}`);
    phone.asyncStorage.set(key, value);
  },
});

module.exports = {
  "@react-native-async-storage/async-storage": asyncStorage,
  "expo-document-picker": documentPicker,
  "expo-haptics": (phone) => ({
    NotificationFeedbackType: { Success: "success", Warning: "warning", Error: "error" },
    notificationAsync: async (type) => phone.vibrations.push(type),
  }),
  "expo-image-manipulator": imageManipulator,
  "expo-image-picker": imagePicker,
  "expo-localization": (phone) => ({ getLocales: () => [{ decimalSeparator: phone.decimalMark }] }),
  "expo-location": location,
  "expo-sharing": sharing,
  "expo-sqlite": (_, process) => ({ openDatabaseAsync: async () => process.openDatabase() }),
};
