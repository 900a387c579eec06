import { ageInMonths } from '#rules/age';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { CardList } from '../../../common/components/CardList';
import { EmptyView } from '../../../common/components/EmptyView';
import { Icon } from '../../../common/components/Icon';
import { InfoRow } from '../../../common/components/InfoRow';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { ageName, counted, phoneDate } from '../../../common/utils/words';
import { ChildAvatar } from '../../media/components/ChildAvatar';
import { useChildrenQuery } from '../api/childrenApi';

const summaryOf = ({ birth_date, emergency_contacts }) =>
  `${ageName(Math.max(ageInMonths(birth_date, phoneDate()), 0))} · ${counted(emergency_contacts.length, 'emergency contact')}`;

export function ChildrenScreen({ navigation }) {
  const query = useChildrenQuery();
  return (
    <ScreenFrame
      scrolls={false}
      footer={
        <ActionButton
          title="Add a child"
          icon="add"
          onPress={() => navigation.navigate('ChildForm')}
        />
      }
    >
      <CardList
        query={query}
        rows={query.data}
        renderRow={(child) => (
          <Card onPress={() => navigation.navigate('ChildForm', { childId: child.id })}>
            <InfoRow
              leading={<ChildAvatar child={child} />}
              title={child.name}
              detail={summaryOf(child)}
            >
              <Icon name="chevron-forward" />
            </InfoRow>
          </Card>
        )}
        empty={
          <EmptyView icon="happy-outline" title="No children yet">
            Add your child to see exact prices and spots for their age.
          </EmptyView>
        }
      />
    </ScreenFrame>
  );
}
