import {type ReactElement} from 'react';

/** A controlled, horizontally swiped pager that fills its parent. */
export interface PagerProps {
    pageIndex: number;
    /** Called when a swipe ends on a page other than `pageIndex`. */
    onPageChange: (pageIndex: number) => void;
    /** One keyed element for each page. */
    children: ReactElement[];
}
