import ingredients from '../../assets/icons/basket-shopping.png';
import bellUnread from '../../assets/icons/bell-unread.png';
import bell from '../../assets/icons/bell.png';
import archive from '../../assets/icons/box-archive.png';
import more from '../../assets/icons/ellipsis.png';
import settings from '../../assets/icons/gear.png';
import feed from '../../assets/icons/images.png';
import list from '../../assets/icons/list-ul.png';
import search from '../../assets/icons/magnifying-glass.png';
import groups from '../../assets/icons/user-group.png';
import profile from '../../assets/icons/user.png';
import utensils from '../../assets/icons/utensils.png';
import close from '../../assets/icons/xmark.png';

/** The native tab bar and top bar draw images, not font glyphs. */
export const BAR_ICONS = {
    archive,
    bell,
    bellUnread,
    close,
    feed,
    groups,
    ingredients,
    list,
    more,
    profile,
    search,
    settings,
    utensils,
};

export type BarIconName = keyof typeof BAR_ICONS;
