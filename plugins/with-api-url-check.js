/** Fails a build that would crash at launch. A development build needs no EXPO_PUBLIC_API_URL. */
module.exports = (config) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isRelease = process.env.NODE_ENV === 'production';
  const isHttpsUrl = URL.canParse(apiUrl) && apiUrl.startsWith('https://');
  if ((apiUrl || isRelease) && !isHttpsUrl) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL; received ${apiUrl}`);
  }
  return config;
};
