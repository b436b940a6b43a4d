/** Fixed when the app is built. The app config requires all but the Google client ids. */
export const buildSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL as string,
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN as string,
  operator: {
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME as string,
    email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL as string,
  },
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID as string | undefined,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID as string | undefined,
};
