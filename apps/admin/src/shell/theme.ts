import { brand } from '@combat/domain';
import { toMerged } from 'es-toolkit';
import { defaultDarkTheme, type RaThemeOptions } from 'react-admin';

const HEADING_STYLE = {
  fontFamily: '"Barlow Condensed", sans-serif',
  fontWeight: 700,
  textTransform: 'uppercase',
} as const;

export const theme: RaThemeOptions = toMerged(defaultDarkTheme, {
  palette: {
    primary: { main: brand.accentTextColor, contrastText: '#0B0C0F' },
    secondary: { main: '#A0A6B2' },
    error: { main: '#FF6B76', contrastText: '#0B0C0F' },
    background: { default: '#0B0C0F', paper: '#16181D' },
    text: { primary: '#F5F6F8', secondary: '#A0A6B2' },
    divider: '#272A32',
  },
  shape: { borderRadius: 10 },
  sidebar: { width: 210, closedWidth: 0 },
  typography: {
    fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
    h3: HEADING_STYLE,
    h4: HEADING_STYLE,
    h5: HEADING_STYLE,
    h6: HEADING_STYLE,
    button: { textTransform: 'none', fontWeight: 600 },
  },
  components: {
    MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
    MuiButton: {
      styleOverrides: {
        root: {
          variants: [
            {
              props: { variant: 'contained', color: 'primary' },
              style: { backgroundColor: brand.accentColor, color: '#FFFFFF' },
            },
          ],
        },
      },
    },
    MuiTextField: { defaultProps: { variant: 'outlined' } },
    MuiFormControl: { defaultProps: { variant: 'outlined' } },
    RaLayout: {
      styleOverrides: {
        root: { minWidth: 0, '& .RaLayout-content': { minWidth: 0, paddingBottom: 24 } },
      },
    },
    RaToolbar: { styleOverrides: { root: { backgroundColor: '#16181D' } } },
    MuiFormHelperText: { styleOverrides: { root: { marginBottom: 4 } } },
    RaList: {
      styleOverrides: {
        root: {
          '& .RaList-main': { minWidth: 0 },
          '& .RaList-content': { overflowX: 'auto' },
          '& .RaList-actions, & .RaList-actions .MuiToolbar-root': {
            minHeight: 0,
            backgroundColor: 'transparent',
          },
        },
      },
    },
    RaEdit: { styleOverrides: { root: { '& .RaEdit-card': { minWidth: 0 } } } },
  },
} satisfies RaThemeOptions);
