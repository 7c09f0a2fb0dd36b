import { brand } from '@combat/domain';
import type { WheelEvent } from 'react';
import type { RaThemeOptions } from 'react-admin';

import { COLORS } from '../components/colors';

const BORDER = `1px solid ${COLORS.border}`;
const TOUCH_TARGET_STYLE = { '@media (pointer: coarse)': { minHeight: 44, minWidth: 44 } };
const POPUP_STYLE = { backgroundColor: COLORS.border };
const ACCENT_STYLE = { backgroundColor: brand.accentColor, color: '#FFFFFF' };

/** Chromium changes a focused number input when the page is scrolled with the pointer over it. */
function blurNumberInput({ target }: WheelEvent): void {
  if (target instanceof HTMLInputElement && target.type === 'number') target.blur();
}

export const COMPONENT_STYLES: RaThemeOptions['components'] = {
  MuiCssBaseline: {
    styleOverrides: {
      // Keeps a focused input clear of the app bar and the form's toolbar.
      html: { scrollPaddingBlock: '5rem' },
      body: { overflowWrap: 'break-word' },
    },
  },
  MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
  MuiAutocomplete: { styleOverrides: { paper: POPUP_STYLE } },
  MuiMenu: { styleOverrides: { paper: POPUP_STYLE } },
  MuiCard: { defaultProps: { variant: 'outlined' } },
  MuiButton: {
    styleOverrides: {
      root: {
        ...TOUCH_TARGET_STYLE,
        variants: [{ props: { variant: 'contained', color: 'primary' }, style: ACCENT_STYLE }],
      },
    },
  },
  MuiIconButton: { styleOverrides: { root: TOUCH_TARGET_STYLE } },
  MuiChip: {
    styleOverrides: {
      root: {
        fontWeight: 600,
        height: 'auto',
        minHeight: 24,
        variants: [{ props: { color: 'primary' }, style: ACCENT_STYLE }],
      },
    },
  },
  MuiDialog: {
    styleOverrides: { paper: { margin: 16, border: BORDER }, paperFullWidth: { width: '100%' } },
  },
  MuiDialogActions: { styleOverrides: { root: { flexWrap: 'wrap', rowGap: 8, padding: 16 } } },
  MuiTextField: { defaultProps: { variant: 'outlined', onWheel: blurNumberInput } },
  // MUI sets these two offsets in px, so a label in large text would cover its value.
  MuiFormControl: {
    defaultProps: { variant: 'outlined' },
    styleOverrides: { marginDense: { marginTop: '0.5rem' } },
  },
  MuiInputLabel: { styleOverrides: { shrink: { top: 'calc(9px - 0.5625rem)' } } },
  MuiFormHelperText: { styleOverrides: { root: { marginBottom: 6 } } },
  MuiTableCell: {
    styleOverrides: { root: { borderBottom: BORDER }, head: { color: COLORS.secondaryText } },
  },
  MuiTablePagination: {
    styleOverrides: { toolbar: { flexWrap: 'wrap', justifyContent: 'end' }, spacer: { flex: 1 } },
  },
  RaAppBar: {
    styleOverrides: {
      root: {
        borderBottom: BORDER,
        // The layout reserves a fixed height for the bar, so its content does not scale.
        '& .MuiTypography-h6': { fontSize: 20 },
        '& .MuiButton-root': { fontSize: 14 },
        '& button .MuiSvgIcon-root': { fontSize: 24 },
      },
    },
  },
  RaLayout: {
    styleOverrides: {
      root: {
        minWidth: 0,
        '& #main-content': { minWidth: 0, padding: '0 clamp(12px, 2vw, 24px) 24px' },
      },
    },
  },
  RaSidebar: {
    defaultProps: { slotProps: { paper: { 'aria-label': 'Menu' } } },
    styleOverrides: {
      root: {
        '& .RaSidebar-fixed': { height: 'calc(100vh - 48px)', scrollbarWidth: 'thin' },
        '&.RaSidebar-closed': { visibility: 'hidden' },
      },
    },
  },
  RaMenuItemLink: {
    styleOverrides: {
      root: {
        ...TOUCH_TARGET_STYLE,
        marginInline: 8,
        paddingInline: 8,
        borderRadius: 8,
        '& .RaMenuItemLink-icon': { minWidth: 30 },
        '&.RaMenuItemLink-active': { backgroundColor: COLORS.border, fontWeight: 600 },
        '&.RaMenuItemLink-active .RaMenuItemLink-icon': { color: brand.accentTextColor },
      },
    },
  },
  RaCreate: {
    styleOverrides: {
      root: {
        '& .RaCreate-main': { marginTop: '1em' },
        '& .RaCreate-card': { minWidth: 0, overflow: 'clip' },
      },
    },
  },
  RaEdit: { styleOverrides: { root: { '& .RaEdit-card': { minWidth: 0, overflow: 'clip' } } } },
  RaToolbar: {
    styleOverrides: {
      root: {
        '&.RaToolbar-desktopToolbar, &.RaToolbar-mobileToolbar': {
          position: 'static',
          flexWrap: 'wrap',
          gap: 12,
          padding: '8px 16px',
          borderTop: BORDER,
          backgroundColor: COLORS.surface,
          '@media (min-height: 36em)': { position: 'sticky', bottom: 0, zIndex: 2 },
        },
      },
    },
  },
  RaSimpleForm: { styleOverrides: { root: { '&&': { paddingBottom: 8 } } } },
  RaConfirm: {
    // "Cancel" would be ambiguous beside "Cancel event".
    defaultProps: { cancel: 'Go back' },
    styleOverrides: {
      root: {
        '& .MuiButton-startIcon': { display: 'none' },
        '& .RaConfirm-confirmPrimary': { ...ACCENT_STYLE, paddingInline: 16 },
      },
    },
  },
  RaAutocompleteInput: {
    styleOverrides: { root: { '& .RaAutocompleteInput-textField': { minWidth: 0 } } },
  },
  RaSelectInput: { styleOverrides: { root: { minWidth: 0 } } },
};
