import storage from "@react-native-async-storage/async-storage/jest/async-storage-mock";

export default storage;

beforeEach(() => storage.clear());
