<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.85" android:scaleY="0.85">
        <path
            android:pathData="M54,31v46M41,37h26M41,71h26M50,27a4,4 0,1 0,8 0a4,4 0,1 0,-8 0M50,81a4,4 0,1 0,8 0a4,4 0,1 0,-8 0"
            android:strokeColor="#F2F4F5"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:pathData="M41,42l26,4M41,52l26,4M41,62l26,4"
            android:strokeColor="#FFC400"
            android:strokeLineCap="round"
            android:strokeWidth="5.5" />
    </group>
</vector>
