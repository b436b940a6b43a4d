/** The dev server's address. Journeys and benchmarks run their own and name it in local storage. */
export const apiUrl: string =
  localStorage.getItem('varda.dev.api') ??
  process.env.EXPO_PUBLIC_API_URL ??
  'http://127.0.0.1:4000';
