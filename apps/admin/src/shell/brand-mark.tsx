import { brand } from '@combat/domain';
import { SvgIcon, Typography, type TypographyProps } from '@mui/material';
import type { ReactNode } from 'react';

export function BrandMark(props: TypographyProps): ReactNode {
  return (
    <Typography {...props}>
      <SvgIcon
        viewBox={brand.logoViewBox}
        htmlColor={brand.accentColor}
        sx={{ fontSize: '0.84em', mr: '0.3em', mb: '-0.08em' }}
      >
        <path d={brand.logoPath} />
      </SvgIcon>
      {brand.name} console
    </Typography>
  );
}
