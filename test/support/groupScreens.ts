import {pressBarButton, pressButton, typeText} from './screen';

export async function openGroup(name = /Saturday Bakers/) {
    await pressBarButton('Groups tab');
    await pressButton(name);
}

export async function typeGroupName(name) {
    await pressBarButton('Groups tab');
    await pressButton('Create a group');
    await typeText('Group name', name);
}

export async function submitInviteCode(text) {
    await pressBarButton('Groups tab');
    await pressButton('Join with code');
    await typeText('Invite code', text);
    await pressButton('Join group');
}
