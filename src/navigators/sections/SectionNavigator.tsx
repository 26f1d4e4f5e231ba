import {
  createNavigatorFactory,
  type DefaultNavigatorOptions,
  type EventMapBase,
  type NavigationProp,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ScreenContainer } from 'react-native-screens';
import type { SectionName, SectionOptions, SectionParams } from '../../routes';
import { useLayout } from '../../theme';
import { Section } from './Section';
import { SectionBar } from './SectionBar';

type State = TabNavigationState<ParamListBase>;

type SectionNavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  State,
  SectionOptions,
  EventMapBase,
  unknown
>;

/** Shows one section above the section bar. Android's Back returns to the previous one. */
function SectionNavigator(props: SectionNavigatorProps) {
  const { hasPermanentDrawer } = useLayout();
  const { state, descriptors, render } = useNavigationBuilder<
    State,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    SectionOptions,
    EventMapBase
  >(TabRouter, { ...props, backBehavior: 'history' });

  const hasBar = (routeKey: string) =>
    !hasPermanentDrawer && !descriptors[routeKey]?.options.isSectionBarHidden;
  const focusedRoute = state.routes[state.index];

  return render(
    <View style={styles.fill}>
      <ScreenContainer hasTwoStates style={styles.fill}>
        {state.routes.map(({ key }, index) => (
          <Section
            key={key}
            isFocused={index === state.index}
            hasBar={hasBar(key)}
          >
            {descriptors[key]?.render()}
          </Section>
        ))}
      </ScreenContainer>
      {focusedRoute && hasBar(focusedRoute.key) && (
        <SectionBar activeSection={focusedRoute.name} />
      )}
    </View>,
  );
}

export const Sections = createNavigatorFactory(
  SectionNavigator,
)() as TypedNavigator<{
  ParamList: SectionParams;
  NavigatorID: undefined;
  State: TabNavigationState<SectionParams>;
  ScreenOptions: SectionOptions;
  EventMap: EventMapBase;
  NavigationList: {
    [Name in SectionName]: NavigationProp<SectionParams, Name>;
  };
  Navigator: typeof SectionNavigator;
}>;

const styles = StyleSheet.create({ fill: { flex: 1 } });
