import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode } from 'react';

import { Screen, ScreenScrollView } from '../../components/screen';
import { Content, DividedCard, ListRow, Section } from '../../ui';
import { AccountLink } from './account-link';

const MENU_SECTIONS = [
  {
    title: 'Fight night',
    links: [
      {
        title: 'Pick game',
        subtitle: 'Call the winners, earn points and prizes',
        icon: Trophy,
        href: '/picks',
      },
      { title: 'My tickets', subtitle: 'Order codes for the door', icon: Ticket, href: '/tickets' },
      {
        title: 'Find venues',
        subtitle: 'Bars near you showing the fights',
        icon: MapPin,
        href: '/venues',
      },
    ],
  },
  {
    title: 'Explore',
    links: [
      { title: 'Photos', icon: Images, href: '/photos' },
      { title: 'Presenters', icon: Sparkles, href: '/presenters' },
    ],
  },
  {
    title: 'Settings',
    links: [
      { title: 'Alerts', icon: Bell, href: '/alerts' },
      { title: 'Spoiler mode', icon: EyeOff, href: '/spoilers' },
    ],
  },
];

export function MoreScreen(): ReactNode {
  return (
    <Screen title="More" navigation="none" width="narrow">
      <ScreenScrollView>
        <Content width="narrow" gap="xl">
          <AccountLink />
          {MENU_SECTIONS.map(({ title, links }) => (
            <Section key={title} title={title}>
              <DividedCard style={{ paddingVertical: 0 }}>
                {links.map((link) => (
                  <ListRow key={link.href} {...link} />
                ))}
              </DividedCard>
            </Section>
          ))}
        </Content>
      </ScreenScrollView>
    </Screen>
  );
}
