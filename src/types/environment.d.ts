declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    GOOGLE_SERVICES_FILE?: string;
    MAPS_ANDROID_KEY?: string;
    MAPS_IOS_KEY?: string;
  }
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
