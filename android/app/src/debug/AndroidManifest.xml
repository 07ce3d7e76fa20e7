<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only a debug build has this, to load its code from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
