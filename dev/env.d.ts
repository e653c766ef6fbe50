/** react-native-dotenv replaces these imports with the values in .env. */
declare module '@env' {
  export const EMULATOR_HOST: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
}
