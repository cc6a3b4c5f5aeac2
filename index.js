import { registerRootComponent } from 'expo';
import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import { App } from './App';
import { createStore } from './src/redux/store';
import { billing } from './src/services/billing';
import { createGoogleSignIn } from './src/services/google';
import { createPhoneServices } from './src/services/phone';
import { push } from './src/services/push';

const google = createGoogleSignIn({
  clientId: Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  }),
  redirectUri: process.env.EXPO_PUBLIC_GOOGLE_REDIRECT_URI ?? `${applicationId}:/oauthredirect`,
});

const services = { ...createPhoneServices(process.env.EXPO_PUBLIC_API_URL), google, billing, push };

const store = createStore(services);

registerRootComponent(() => <App services={services} store={store} />);
