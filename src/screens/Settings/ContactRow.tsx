import {type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useDependencies} from '../../hooks/useDependencies';

/** Starts an email to the operator. On a phone with no mail app, it copies the address instead. */
export function ContactRow(): ReactElement {
    const {clipboard, config, dialogs, links} = useDependencies();

    async function composeEmail(): Promise<void> {
        try {
            await links.openUrl(`mailto:${config.contactEmail}`);
        } catch {
            clipboard.copyText(config.contactEmail);
            dialogs.showMessage({
                title: 'Address copied',
                message: `We couldn't open a mail app. Write to us at ${config.contactEmail}.`,
            });
        }
    }

    return (
        <ListRow
            title="Contact us"
            subtitle={config.contactEmail}
            leading={<IconTile icon="envelope" />}
            onPress={composeEmail}
        />
    );
}
