import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glow } from '../Media/Glow';
import { Typography } from '../Text/Typography';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

interface FormLayoutProps {
  title: string;
  subtitle?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  children: ReactNode;
  footer: ReactNode;
}

/** A screen that is one short form: a centred title, the fields, and the action at the bottom. */
export function FormLayout({ title, subtitle, illustration, children, footer }: FormLayoutProps) {
  const background = (
    <View className="absolute inset-0 bg-canvasDeep">
      <Glow className="-bottom-64 -left-56 h-[520px] w-[520px]" />
      <Glow className="-right-72 -bottom-16 h-[520px] w-[520px]" color="magenta" opacity={0.36} />
    </View>
  );
  return (
    <ScrollScreen header={<ScreenHeader />} background={background} footer={footer}>
      <View className="grow items-center justify-center gap-2.5 pb-3">
        {illustration}
        <Typography role="heading" variant="title" className="text-center">
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography color="contentMuted" className="text-center">
            {subtitle}
          </Typography>
        )}
      </View>
      <View className="grow-[3] gap-3.5">{children}</View>
    </ScrollScreen>
  );
}
