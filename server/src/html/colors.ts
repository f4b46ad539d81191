/** The colors of mails and public pages; they match the app's light theme. */
export const COLORS = {
  background: '#F5F3FB',
  card: '#FFFFFF',
  foreground: '#17142A',
  foregroundSecondary: '#4A4560',
  primary: '#6A3DE8',
  primaryContainer: '#EBE4FF',
  accent: '#F4E636',
  onAccent: '#1D1B00',
  facade: '#1B1245',
  window: '#3B2A85',
};
