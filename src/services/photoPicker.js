import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export const photoPicker = {
  requestPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  async pick(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
